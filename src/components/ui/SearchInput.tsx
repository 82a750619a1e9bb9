import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import {
  colors,
  fontFamilies,
  radius,
  sizes,
  spacing,
  typography,
} from 'theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface Props {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchInput({
  label,
  value,
  onChangeText,
  onSubmit,
  autoFocus,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Icon name='search' size={18} color='textSecondary' />
      <TextInput
        role='searchbox'
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        keyboardAppearance='dark'
        enterKeyHint='search'
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon='close-circle'
          color='textSecondary'
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.medium,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
