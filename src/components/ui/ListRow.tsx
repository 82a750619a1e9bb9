import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing, type Tone } from 'theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Replaces the chevron of a pressable row; null leaves it out. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio option. */
  isChecked?: boolean;
  /** Sized for gloves. */
  isLarge?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  isChecked,
  isLarge,
}: Props): ReactElement {
  const isRadio = isChecked !== undefined;
  const indicator = isRadio ? (
    <Icon
      name={isChecked ? 'radio-button-on' : 'radio-button-off'}
      size={22}
      color={isChecked ? 'primary' : 'textSecondary'}
    />
  ) : (
    onPress && <Icon name='chevron-forward' size={18} color='textSecondary' />
  );
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText color={tone === 'error' ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant='caption' color='textSecondary'>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? indicator : trailing}
    </>
  );
  const style = [styles.row, isLarge && styles.large];

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isChecked}
      onPress={onPress}
      style={style}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  large: { minHeight: sizes.gloveTarget },
  text: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceVariant },
});
