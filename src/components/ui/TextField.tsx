import { useEffect, type ReactElement } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';

import { colors, radius, sizes, spacing, typography } from 'theme';

import { AppText } from './AppText';

interface Props extends TextInputProps {
  label: string;
  error?: string;
}

export function TextField({
  label,
  error,
  style,
  ...inputProps
}: Props): ReactElement {
  // Neither platform speaks a view with the alert role when it appears.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={styles.field}>
      <AppText variant='label' color='textSecondary' aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance='dark'
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={2}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error ? styles.invalid : null,
          style,
        ]}
      />
      {error && (
        <AppText role='alert' variant='label' color='error'>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    // No lineHeight: iOS draws a single line off centre with one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    outlineColor: colors.primary,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    minHeight: 120,
    maxHeight: 220,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: colors.error },
});
