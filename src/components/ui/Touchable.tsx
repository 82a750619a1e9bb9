import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from 'theme';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({
  style,
  pressedStyle = { opacity: PRESSED_OPACITY },
  ...pressableProps
}: Props): ReactElement {
  return (
    <Pressable
      role='button'
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
