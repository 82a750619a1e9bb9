import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Card } from 'components/ui/Card';
import type { MeasuredLine } from 'domain/geometry/lineMeasure';
import type { Leg } from 'domain/handOff/legs';
import { spacing } from 'theme';

import { LegThumbnail } from './LegThumbnail';

interface Props {
  title: string;
  detail: string;
  line: MeasuredLine;
  leg?: Leg;
  badges?: ReactNode;
}

export function LegCard({
  title,
  detail,
  line,
  leg,
  badges,
}: Props): ReactElement {
  return (
    <Card isRow>
      <LegThumbnail line={line} leg={leg} />
      <View style={styles.text}>
        <AppText variant='title'>{title}</AppText>
        <AppText variant='label' color='textSecondary'>
          {detail}
        </AppText>
        {badges && <View style={styles.badges}>{badges}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
