import { XStack, YStack } from '@tamagui/stacks';
import { Children, isValidElement, type ReactNode } from 'react';

/** Fields side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <XStack gap="$md">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <YStack key={field.key} flex={1}>
            {field}
          </YStack>
        ))}
    </XStack>
  );
}
