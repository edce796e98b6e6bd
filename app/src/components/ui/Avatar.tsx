import { YStack } from '@tamagui/stacks';

import { COMPACT_FONT_SCALE_LIMIT, discSize, tones, type DiscSize, type Tone } from '@/theme';

import { Text } from './Text';

const MAX_INITIAL_COUNT = 2;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, MAX_INITIAL_COUNT);
  return words
    .map((word) => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: DiscSize;
  tone?: Tone;
}

export function Avatar({ name, size = 'lg', tone = 'warning' }: AvatarProps) {
  const diameter = discSize[size];
  return (
    <YStack
      aria-hidden
      width={diameter}
      height={diameter}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor={tones[tone].fill}
    >
      <Text
        variant={size === 'xxl' ? 'section' : diameter < discSize.lg ? 'badge' : 'rowTitle'}
        color={tones[tone].foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {getInitials(name)}
      </Text>
    </YStack>
  );
}
