import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { space } from '@/theme';

/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSETS = 4 * space.lg;

interface ChartFrameProps {
  /** What a screen reader says in place of the drawing. */
  description: string;
  children: (width: number) => ReactNode;
}

export function ChartFrame({ description, children }: ChartFrameProps) {
  const width = useWindowDimensions().width - HORIZONTAL_INSETS;
  return (
    <YStack accessible role="img" aria-label={description}>
      {/* The charts draw touch areas beyond their bounds, which would take taps and scrolls. */}
      <YStack aria-hidden pointerEvents="none" overflow="hidden" paddingTop="$xs" gap="$xs">
        {children(width)}
      </YStack>
    </YStack>
  );
}
