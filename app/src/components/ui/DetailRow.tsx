import { XStack, YStack } from '@tamagui/stacks';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

export function DetailRow({ label, value, isTotal = false }: DetailRowProps) {
  return (
    <XStack gap="$lg" alignItems="baseline" justifyContent="space-between">
      <Text
        variant={isTotal ? 'heading' : 'bodySmall'}
        color={isTotal ? '$text' : '$textSecondary'}
      >
        {label}
      </Text>
      {/* The label wraps first, so that an amount stays whole. */}
      <YStack maxWidth="70%">
        <Text variant={isTotal ? 'section' : 'value'} textAlign="right">
          {value}
        </Text>
      </YStack>
    </XStack>
  );
}
