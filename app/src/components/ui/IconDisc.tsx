import { YStack } from '@tamagui/stacks';

import { discSize, tones, type DiscSize, type IconSize, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

const ICON_SIZES: Record<DiscSize, IconSize> = {
  xs: 'sm',
  sm: 'md',
  md: 'lg',
  lg: 'lg',
  xl: 'xl',
  xxl: 'xxl',
};

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: DiscSize;
}

export function IconDisc({ icon, tone = 'accent', size = 'lg' }: IconDiscProps) {
  return (
    <YStack
      width={discSize[size]}
      height={discSize[size]}
      borderRadius="$pill"
      alignItems="center"
      justifyContent="center"
      backgroundColor={tones[tone].fill}
    >
      <Icon name={icon} size={ICON_SIZES[size]} color={tones[tone].foreground} />
    </YStack>
  );
}
