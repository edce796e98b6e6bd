import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { borderWidth, getHitSlop, opacity, size } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A second line, which turns the pill into a tile. */
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  flex?: number;
  disabled?: boolean;
}

export function Choice({
  label,
  isSelected,
  onPress,
  description,
  icon,
  leading,
  role = 'radio',
  flex,
  disabled,
}: ChoiceProps) {
  const isTile = description !== undefined;
  const shownIcon = isSelected && !isTile && !leading ? 'check' : icon;
  return (
    <PressableScale
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      hitSlop={getHitSlop(size.controlMedium)}
      flex={flex}
      style={{ maxWidth: '100%' }}
    >
      <XStack
        flexGrow={1}
        minHeight={isTile ? size.listRow : size.controlMedium}
        paddingLeft={leading ? '$xs' : isTile ? '$sm' : '$lg'}
        paddingRight={isTile ? '$sm' : '$lg'}
        paddingVertical={isTile ? '$sm' : '$xs'}
        gap="$inline"
        alignItems="center"
        justifyContent="center"
        borderRadius={isTile ? '$tile' : '$pill'}
        borderWidth={borderWidth.strong}
        borderColor={isSelected ? '$accent' : '$transparent'}
        backgroundColor={isSelected ? '$accentTonal' : '$surface'}
        opacity={disabled ? opacity.disabled : 1}
      >
        {leading}
        {shownIcon && <Icon name={shownIcon} size="md" />}
        <YStack flexShrink={1}>
          <Text
            variant={isTile ? 'heading' : isSelected ? 'rowTitle' : 'value'}
            color={isSelected ? '$accent' : '$text'}
            textAlign="center"
          >
            {label}
          </Text>
          {isTile && (
            <Text
              variant="caption"
              color={isSelected ? '$accent' : '$textSecondary'}
              textAlign="center"
            >
              {description}
            </Text>
          )}
        </YStack>
      </XStack>
    </PressableScale>
  );
}
