import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { animateTo, duration, opacity, pressScale } from '@/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress?: () => void;
  scale?: keyof typeof pressScale;
  flex?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It also dims, so that a press shows under reduce-motion. */
export function PressableScale({
  role = 'button',
  scale = 'control',
  flex,
  style,
  onPress,
  ...pressableProps
}: PressableScaleProps) {
  const pressProgress = useSharedValue(0);
  const scaleDelta = 1 - pressScale[scale];
  const opacityDelta = 1 - opacity.pressed;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - opacityDelta * pressProgress.get(),
    transform: [{ scale: 1 - scaleDelta * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPress={() => onPress?.()}
      onPressIn={() => pressProgress.set(animateTo(1, duration.press))}
      onPressOut={() => pressProgress.set(animateTo(0, duration.press))}
      style={[{ flex }, style, animatedStyle]}
    />
  );
}
