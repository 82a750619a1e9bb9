import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from 'components/ui/AppText';
import { colors, spacing } from 'theme';

import { NavigationButton, type NavigationKind } from './NavigationButton';
import { PageBody, type PageBodyProps } from './PageBody';

interface Props extends PageBodyProps {
  navigationKind: NavigationKind;
  /** A compact title in the bar. For a large one, start the content with a PageTitle. */
  barTitle?: string;
  /** Controls at the end of the bar. */
  actions?: ReactNode;
  /** Sizes the navigation button for gloves. */
  isLarge?: boolean;
}

export function Page({
  navigationKind,
  barTitle,
  actions,
  isLarge,
  ...bodyProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior='padding'
      style={[styles.page, { paddingTop: insets.top }]}
    >
      <View style={styles.bar}>
        <NavigationButton kind={navigationKind} isLarge={isLarge} />
        <View style={styles.barTitle}>
          {barTitle && (
            <AppText role='heading' variant='title' numberOfLines={1}>
              {barTitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      <PageBody {...bodyProps} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  barTitle: { flex: 1, marginRight: spacing.sm },
});
