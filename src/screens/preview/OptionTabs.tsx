import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Touchable } from 'components/ui/Touchable';
import type { GeneratedOption } from 'domain/planning/generation';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';

import { colors, radius, sizes, spacing } from 'theme';

interface Props {
  options: GeneratedOption[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function OptionTabs({
  options,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  return (
    <View
      role='tablist'
      aria-label={t('preview.options.label')}
      style={styles.tabs}
    >
      {options.map(({ kind, direction, route }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={route.id}
            role='tab'
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant='label'
              color={isSelected ? 'primary' : 'textPrimary'}
            >
              {t(`preview.options.${kind}`, { number: index + 1 })}
            </AppText>
            <AppText variant='caption' color='textSecondary'>
              {`${formatDistance(route.distanceM).text} · ${t(`preview.directions.${direction}`)}`}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
});
