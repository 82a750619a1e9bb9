import { use, type ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from 'theme';

import { DoubleTapContext } from './doubleTapGuard';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  /** Takes quick repeated taps, as a stepper does. Other controls ignore the second half of a double tap. */
  isRepeatable?: boolean;
}

/** A Pressable with the button role and the app's pressed and disabled looks. */
export function Touchable({
  style,
  pressedStyle = { opacity: PRESSED_OPACITY },
  isRepeatable,
  onPress,
  ...pressableProps
}: Props): ReactElement {
  const detectDoubleTap = use(DoubleTapContext);

  function handlePress(event: GestureResponderEvent): void {
    const isDoubleTap =
      event &&
      detectDoubleTap?.({
        x: event.nativeEvent.pageX,
        y: event.nativeEvent.pageY,
        timeMs: event.timeStamp,
      });
    if (isRepeatable || !isDoubleTap) onPress?.(event);
  }

  return (
    <Pressable
      role='button'
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressableProps.disabled && { opacity: DISABLED_OPACITY },
      ]}
    />
  );
}
