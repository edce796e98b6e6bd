import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { animateTo, ENTRANCE_RISE } from '@/theme';

interface EntranceProps {
  rise?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in and raises its children when it mounts. */
export function Entrance({ rise = ENTRANCE_RISE, style, children }: EntranceProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(animateTo(1));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
