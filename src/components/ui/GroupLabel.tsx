import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from 'theme';

import { AppText } from './AppText';

interface Props {
  title: string;
  detail?: string;
}

export function GroupLabel({ title, detail }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role='heading' variant='overline' color='textSecondary'>
        {title}
      </AppText>
      {detail && (
        <AppText variant='overline' color='textSecondary'>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
  },
});
