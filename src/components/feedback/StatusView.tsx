import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Button } from 'components/ui/Button';
import type { IconGlyph } from 'components/ui/Icon';
import { IconDisc } from 'components/ui/IconDisc';
import type { LabelledAction } from 'components/ui/labelledAction';
import { colors, spacing } from 'theme';

interface Props {
  kind: 'loading' | 'empty' | 'error';
  title: string;
  message?: string;
  icon?: IconGlyph;
  action?: LabelledAction;
  secondaryAction?: LabelledAction;
  /** Below the text, with the actions. */
  children?: ReactNode;
  /** Sized for gloves. */
  isLarge?: boolean;
}

/** The one look for loading, empty and error states. It fills and centres in the free space. */
export function StatusView({
  kind,
  title,
  message,
  icon = 'alert-circle-outline',
  action,
  secondaryAction,
  children,
  isLarge,
}: Props): ReactElement {
  return (
    <View style={styles.container} aria-live='polite'>
      {kind === 'loading' ? (
        <ActivityIndicator size='large' color={colors.primary} />
      ) : (
        <IconDisc
          icon={icon}
          size={72}
          tone={kind === 'error' ? 'error' : 'primary'}
        />
      )}
      <View style={styles.text}>
        <AppText variant='title' isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color='textSecondary' isCentered>
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {children}
        {action && <Button {...action} isLarge={isLarge} />}
        {secondaryAction && (
          <Button {...secondaryAction} variant='text' isLarge={isLarge} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.xs },
});
