import { YStack } from '@tamagui/stacks';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';

interface AuthIntroductionProps {
  icon: IconName;
  heading: string;
  message: string;
}

export function AuthIntroduction({ icon, heading, message }: AuthIntroductionProps) {
  return (
    <YStack paddingVertical="$sm" gap="$md">
      <IconDisc icon={icon} size="xxl" tone="accent" />
      <YStack gap="$xs">
        <Text role="heading" variant="display">
          {heading}
        </Text>
        <Text color="$textSecondary">{message}</Text>
      </YStack>
    </YStack>
  );
}
