import {
  useDrawerStatus,
  type DrawerContentComponentProps,
} from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TierCard } from 'components/pro/TierCard';
import { AppText } from 'components/ui/AppText';
import { Icon, type IconGlyph } from 'components/ui/Icon';
import { LogoMark } from 'components/ui/LogoMark';
import { Touchable } from 'components/ui/Touchable';
import { colors, radius, spacing } from 'theme';

import type { DrawerParams } from './routeParams';

const MENU_ICONS = {
  RoadBook: 'book',
  Plan: 'git-branch',
  Library: 'bookmark',
  Record: 'radio-button-on',
  Drives: 'time',
  Stats: 'stats-chart',
  Settings: 'settings',
  Pro: 'star',
} as const satisfies Record<keyof DrawerParams, IconGlyph>;

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === 'open';

  function openScreen(name: keyof DrawerParams): void {
    navigation.navigate(name);
    navigation.closeDrawer();
  }

  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        },
      ]}
    >
      <View style={styles.brand}>
        <LogoMark size={46} />
        <View style={styles.fill}>
          <AppText variant='title'>{t('common.appName')}</AppText>
          <AppText variant='caption' color='textSecondary'>
            {t('common.tagline')}
          </AppText>
        </View>
      </View>
      <View role='menu' style={styles.entries}>
        {(state.routeNames as (keyof DrawerParams)[]).map((name, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textPrimary';
          return (
            <Touchable
              key={name}
              role='menuitem'
              aria-label={t(`common.menu.${name}`)}
              aria-selected={isSelected}
              onPress={() => openScreen(name)}
              style={[styles.entry, isSelected && styles.selected]}
              pressedStyle={styles.pressed}
            >
              <Icon
                name={
                  isSelected ? MENU_ICONS[name] : `${MENU_ICONS[name]}-outline`
                }
                size={22}
                color={color}
              />
              <AppText variant='bodyStrong' color={color} style={styles.fill}>
                {t(`common.menu.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <TierCard onPress={() => openScreen('Pro')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.md },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  fill: { flex: 1 },
  entries: { flexGrow: 1, gap: spacing.xxs },
  entry: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.primaryContainer },
  pressed: { backgroundColor: colors.surfaceVariant },
});
