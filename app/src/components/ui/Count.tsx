import { YStack } from '@tamagui/stacks';

import { COMPACT_FONT_SCALE_LIMIT, discSize, size } from '@/theme';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface CountProps {
  count: number;
  /** `onPrimary` is the larger, darker disc that sits inside a primary button. */
  variant?: 'default' | 'onPrimary';
}

export function Count({ count, variant = 'default' }: CountProps) {
  if (count <= 0) return null;
  const isDefault = variant === 'default';
  const diameter = isDefault ? size.count : discSize.xs;
  return (
    <YStack
      minWidth={diameter}
      minHeight={diameter}
      paddingHorizontal="$xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor={isDefault ? '$primary' : '$primaryStrong'}
    >
      <Text
        variant={isDefault ? 'tabSelected' : 'labelStrong'}
        color="$onPrimary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </YStack>
  );
}
