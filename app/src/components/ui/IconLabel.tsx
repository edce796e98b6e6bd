import { XStack } from '@tamagui/stacks';

import type { ColorToken, TextVariant } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  variant?: TextVariant;
}

export function IconLabel({
  icon,
  label,
  color = '$textSecondary',
  variant = 'caption',
}: IconLabelProps) {
  return (
    <XStack alignItems="center" gap="$xs" flexShrink={1}>
      <Icon name={icon} size={variant === 'caption' ? 'xs' : 'sm'} color={color} />
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </XStack>
  );
}
