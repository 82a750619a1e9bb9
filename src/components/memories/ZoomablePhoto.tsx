import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface Props {
  uri: string;
  accessibilityLabel: string;
  onError: () => void;
}

/** Fills its parent. Two fingers zoom and move the photo, which returns when they lift. */
export function ZoomablePhoto({
  uri,
  accessibilityLabel,
  onError,
}: Props): ReactElement {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onEnd(() => scale.set(withTiming(1)));
  const pan = Gesture.Pan()
    .minPointers(2)
    .averageTouches(true)
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(() => {
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            role='img'
            aria-label={accessibilityLabel}
            source={{ uri }}
            resizeMode='contain'
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
