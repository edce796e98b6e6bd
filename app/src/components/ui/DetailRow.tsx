import { XStack } from '@tamagui/stacks';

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
      <Text variant={isTotal ? 'section' : 'value'} textAlign="right">
        {value}
      </Text>
    </XStack>
  );
}
