import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from 'components/ui/AppText';
import type { IconGlyph } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { IconDisc } from 'components/ui/IconDisc';
import { useServices } from 'hooks/common/useServices';
import { colors, radius, spacing } from 'theme';

const ENTER_DURATION_MS = 180;
/** A slow double tap on the control that opened the sheet must not answer or dismiss it. */
const INPUT_DELAY_MS = 550;

interface Props {
  title: string;
  message?: string;
  icon?: IconGlyph;
  /** Called by the close button, the backdrop and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

export function Sheet({
  title,
  message,
  icon,
  onDismiss,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const insets = useSafeAreaInsets();

  useEffect(() => system.interceptBackButton(onDismiss), [system, onDismiss]);

  const [acceptsInput, setAcceptsInput] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsInput(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <KeyboardAvoidingView
      behavior='padding'
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Animated.View
        entering={FadeIn.duration(ENTER_DURATION_MS)}
        style={styles.backdrop}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        role='dialog'
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        entering={FadeInDown.duration(ENTER_DURATION_MS)}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          {icon && <IconDisc icon={icon} size={40} />}
          <AppText
            role='heading'
            variant='title'
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon='close'
            color='textSecondary'
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps='handled'
        >
          {message && <AppText color='textSecondary'>{message}</AppText>}
          {children}
        </ScrollView>
      </Animated.View>
      {!acceptsInput && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.surfaceVariant,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1, minWidth: 0 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
