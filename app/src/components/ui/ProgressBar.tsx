import { YStack } from '@tamagui/stacks';

import { size, type ColorToken } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  color = '$primary',
  trackColor = '$surfaceVariant',
  height = size.progressBar,
}: ProgressBarProps) {
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <YStack
      aria-hidden
      height={height}
      borderRadius="$pill"
      overflow="hidden"
      backgroundColor={trackColor}
    >
      <YStack width={`${percent}%`} height={height} borderRadius="$pill" backgroundColor={color} />
    </YStack>
  );
}
