import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { animateTo, useColor, type ColorToken } from '@/theme';

interface SlidingHighlightProps {
  selectedIndex: number;
  itemCount: number;
  color: ColorToken;
  borderRadius: number;
  durationMs: number;
}

/** Fills its parent and slides under the selected one of `itemCount` equal-width siblings. */
export function SlidingHighlight({
  selectedIndex,
  itemCount,
  color,
  borderRadius,
  durationMs,
}: SlidingHighlightProps) {
  const [trackWidth, setTrackWidth] = useState(0);
  const position = useSharedValue(selectedIndex);
  const backgroundColor = useColor(color);
  const itemWidth = trackWidth / itemCount;

  useEffect(() => {
    position.set(animateTo(selectedIndex, durationMs));
  }, [position, selectedIndex, durationMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * itemWidth }],
  }));

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View
        style={[{ flex: 1, width: itemWidth, borderRadius, backgroundColor }, animatedStyle]}
      />
    </View>
  );
}
