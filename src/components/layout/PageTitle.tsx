import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { spacing } from 'theme';

/** A longer title in large type would push the content off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

interface Props {
  title: string;
  subtitle?: string;
  /** `headline` suits the name of a road, route or drive below a map. */
  variant?: 'display' | 'headline';
}

export function PageTitle({
  title,
  subtitle,
  variant = 'display',
}: Props): ReactElement {
  return (
    <View style={styles.block}>
      <AppText
        role='heading'
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : variant}
      >
        {title}
      </AppText>
      {subtitle && <AppText color='textSecondary'>{subtitle}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.xxs } });
