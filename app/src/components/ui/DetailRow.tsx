import { XStack, YStack } from '@tamagui/stacks';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function DetailRow({ label, value, isTotal = false }: DetailRowProps) {
  return (
    <XStack columnGap="$lg" flexWrap="wrap" alignItems="baseline">
      <Text
        variant={isTotal ? 'heading' : 'bodySmall'}
        color={isTotal ? '$text' : '$textSecondary'}
      >
        {label}
      </Text>
      {/* A value that does not fit beside the label moves below it, so that neither is cut. */}
      <YStack flexGrow={1} maxWidth="100%">
        <Text variant={isTotal ? 'section' : 'value'} textAlign="right">
          {value}
        </Text>
      </YStack>
    </XStack>
  );
}
