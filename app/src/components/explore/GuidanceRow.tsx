import { XStack, YStack } from '@tamagui/stacks';

import type { IconName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme';

interface GuidanceRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** The row is left out when it is empty. */
  text: string;
}

export function GuidanceRow({ icon, tone, title, text }: GuidanceRowProps) {
  if (!text) return null;
  return (
    <XStack gap="$md">
      <IconDisc icon={icon} tone={tone} />
      <YStack flex={1} gap="$xxs">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="bodySmall">{text}</Text>
      </YStack>
    </XStack>
  );
}
