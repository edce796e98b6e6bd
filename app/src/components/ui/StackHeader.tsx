import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { BackButton } from './BackButton';
import { Text } from './Text';

export interface StackHeaderProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  isModal?: boolean;
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  leading,
  trailing,
  isModal,
  onBack,
}: StackHeaderProps) {
  return (
    <XStack
      minHeight="$header"
      paddingHorizontal="$lg"
      paddingVertical="$xs"
      gap="$md"
      alignItems="center"
    >
      <BackButton isModal={isModal} onPress={onBack} />
      {leading}
      <YStack flex={1}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="$textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {trailing}
    </XStack>
  );
}
