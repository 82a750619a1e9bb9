import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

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
    ...typography.body,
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
  multiline: { minHeight: 120, maxHeight: 220, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
});
