import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from 'theme';

export interface PageBodyProps {
  children: ReactNode;
  /** Stays in view below the content: the screen's main action. */
  footer?: ReactNode;
  /** False when the children scroll themselves, as a list does. They then get no padding. */
  isScrollable?: boolean;
}

export function PageBody({
  children,
  footer,
  isScrollable = true,
}: PageBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.body, { paddingBottom: insets.bottom }]}>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={pageContentStyle}
          keyboardShouldPersistTaps='handled'
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

/** The padding and gaps of a page, for a list's `contentContainerStyle`. */
export const pageContentStyle = styles.content;
