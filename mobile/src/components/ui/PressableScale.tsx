import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE, springs } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every tappable shape: it shrinks slightly while pressed. */
export function PressableScale({ style, ...pressableProps }: Props) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, springs.quick))}
      onPressOut={() => scale.set(withSpring(1, springs.quick))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
