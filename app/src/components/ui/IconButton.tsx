import { YStack } from '@tamagui/stacks';

import { discSize, getHitSlop, opacity, shadow, type ColorToken, type DiscSize } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  surface: { fill: '$surface', foreground: '$text' },
  floating: { fill: '$surface', foreground: '$accent' },
  tonal: { fill: '$surfaceVariant', foreground: '$accent' },
  primary: { fill: '$primary', foreground: '$onPrimary' },
  plain: { fill: '$transparent', foreground: '$textSecondary' },
} satisfies Record<string, { fill: ColorToken; foreground: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  size?: DiscSize;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  size = 'lg',
  disabled,
}: IconButtonProps) {
  const diameter = discSize[size];
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      hitSlop={getHitSlop(diameter)}
    >
      <YStack
        width={diameter}
        height={diameter}
        borderRadius="$pill"
        alignItems="center"
        justifyContent="center"
        backgroundColor={VARIANTS[variant].fill}
        opacity={disabled ? opacity.disabled : 1}
        boxShadow={variant === 'floating' ? shadow.floating : undefined}
      >
        <Icon
          name={icon}
          size={diameter < discSize.lg ? 'md' : 'xl'}
          color={color ?? VARIANTS[variant].foreground}
        />
      </YStack>
    </PressableScale>
  );
}
