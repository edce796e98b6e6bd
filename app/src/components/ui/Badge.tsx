import { XStack } from '@tamagui/stacks';

import { tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { fill, foreground } = tones[tone];
  return (
    <XStack
      minHeight="$badge"
      maxWidth="100%"
      paddingHorizontal="$sm"
      gap="$xs"
      alignItems="center"
      borderRadius="$pill"
      backgroundColor={fill}
    >
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </XStack>
  );
}
