import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMIT_FIGURES } from 'components/pro/describeLimit';
import { AppText } from 'components/ui/AppText';
import { IconDisc } from 'components/ui/IconDisc';
import { useServices } from 'hooks/common/useServices';
import { spacing } from 'theme';

const BENEFITS = [
  { name: 'roadBook', icon: 'book-outline' },
  { name: 'unlimited', icon: 'infinite' },
  { name: 'passThrough', icon: 'git-branch-outline' },
  { name: 'fewerBumps', icon: 'pulse-outline' },
  { name: 'gpx', icon: 'swap-vertical' },
  { name: 'records', icon: 'trophy-outline' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const roadCount = useServices().roadCatalog.getRoads().length;
  return (
    <View role='list' style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} role='listitem' style={styles.benefit}>
          <IconDisc icon={icon} size={32} />
          <AppText style={styles.text}>
            {t(`pro.benefits.${name}`, { ...LIMIT_FIGURES, roadCount })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
