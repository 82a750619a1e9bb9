import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from 'components/ui/AppText';
import { Button } from 'components/ui/Button';
import { Icon } from 'components/ui/Icon';
import type { LabelledAction } from 'components/ui/labelledAction';
import { colors, FLOATING_SHADOW, radius, sizes, spacing } from 'theme';

export interface ToastContent {
  tone: 'success' | 'error' | 'primary';
  message: string;
  action?: LabelledAction;
}

const TONE_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  primary: 'information-circle',
} as const;
const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function showToast(content: ToastContent): void {
  const needsAttention =
    content.tone === 'error' || content.action !== undefined;
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastCard({ tone, message, action }: ToastContent): ReactElement {
  return (
    <View style={styles.card}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <AppText variant='label' numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant='text'
          label={action.label}
          // The toast claims a touch as a swipe once it moves by 2 points.
          isCancelable={false}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ props, isVisible }) =>
    isVisible && <ToastCard {...(props as ToastContent)} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The offset clears the navigation bar. A screen's controls are at the bottom, as is the keyboard.
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + sizes.touchTarget + spacing.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden toast lies beyond the screen, where it must not extend its parent.
  host: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, minWidth: 0, marginVertical: spacing.lg },
});
