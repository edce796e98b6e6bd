import { XStack, YStack } from '@tamagui/stacks';

import { size } from '@/theme';

import { ProgressBar } from './ProgressBar';

interface ProgressSegmentsProps {
  /** The number of filled segments; 2.5 fills half of the third. */
  value: number;
  segmentCount?: number;
}

export function ProgressSegments({ value, segmentCount = 4 }: ProgressSegmentsProps) {
  return (
    <XStack gap="$xs">
      {Array.from({ length: segmentCount }, (_, index) => (
        <YStack key={index} flex={1}>
          <ProgressBar
            fraction={value - index}
            color="$progressFill"
            trackColor="$progressTrack"
            height={size.progressSegment}
          />
        </YStack>
      ))}
    </XStack>
  );
}
