import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  borderWidth,
  getHitSlop,
  opacity,
  size as sizeTokens,
  space,
  useColor,
  type ColorToken,
  type IconSize,
  type TextVariant,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const MAIN_ACTION_MIN_WIDTH = 128;

interface VariantStyle {
  fill: ColorToken;
  foreground: ColorToken;
  border?: ColorToken;
}

const VARIANTS = {
  primary: { fill: '$primary', foreground: '$onPrimary' },
  tonal: { fill: '$surfaceVariant', foreground: '$accent' },
  surface: { fill: '$surface', foreground: '$accent' },
  outline: { fill: '$transparent', foreground: '$accent', border: '$accent' },
  text: { fill: '$transparent', foreground: '$accent' },
  danger: { fill: '$danger', foreground: '$onStatus' },
  dangerSurface: { fill: '$surface', foreground: '$danger' },
  dangerOutline: { fill: '$transparent', foreground: '$danger', border: '$danger' },
  dangerText: { fill: '$transparent', foreground: '$danger' },
} satisfies Record<string, VariantStyle>;

const SIZES = {
  large: { height: sizeTokens.controlLarge, padding: 22, icon: 'lg', text: 'buttonLarge' },
  medium: { height: sizeTokens.controlMedium, padding: 18, icon: 'md', text: 'rowTitle' },
  compact: { height: sizeTokens.controlCompact, padding: 14, icon: 'md', text: 'labelStrong' },
  small: { height: sizeTokens.controlSmall, padding: 14, icon: 'sm', text: 'labelStrong' },
} satisfies Record<string, { height: number; padding: number; icon: IconSize; text: TextVariant }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  flex?: number;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  leading,
  isLoading = false,
  disabled = false,
  flex,
  'aria-label': accessibleName = label,
}: ButtonProps) {
  const { fill, foreground, border }: VariantStyle = VARIANTS[variant];
  const metrics = SIZES[size];
  const spinnerColor = useColor(foreground);
  const hasContainer = fill !== '$transparent' || border !== undefined;
  // With `flex`, the row sets the width, and the full padding would only make the label wrap sooner.
  const padding = flex ? space.md : metrics.padding;
  const isMainAction = variant === 'primary' && size === 'large';

  return (
    <PressableScale
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      hitSlop={getHitSlop(metrics.height)}
      flex={flex}
    >
      <XStack
        minHeight={metrics.height}
        minWidth={isMainAction ? MAIN_ACTION_MIN_WIDTH : undefined}
        paddingHorizontal={hasContainer ? padding : 0}
        paddingVertical="$xs"
        gap="$inline"
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        backgroundColor={fill}
        borderWidth={border ? borderWidth.strong : 0}
        borderColor={border}
        opacity={disabled ? opacity.disabled : 1}
      >
        {isLoading ? <ActivityIndicator aria-hidden color={spinnerColor} /> : leading}
        {icon && !isLoading && <Icon name={icon} size={metrics.icon} color={foreground} />}
        <Text variant={metrics.text} color={foreground} textAlign="center">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={metrics.icon} color={foreground} />}
      </XStack>
    </PressableScale>
  );
}
