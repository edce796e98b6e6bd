import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps) {
  return (
    <XStack
      minHeight="$header"
      paddingHorizontal="$lg"
      paddingTop="$xs"
      paddingBottom={subtitle ? '$sm' : '$xs'}
      gap="$sm"
      alignItems="center"
    >
      <YStack flex={1}>
        <Text role="heading" variant="display" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="$textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {trailing}
    </XStack>
  );
}
