import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { borderWidth } from '@/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string | number;
  /** `count` centres the value above its label; `metric` puts the label first. */
  layout?: 'count' | 'metric';
  isAlert?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  footer?: ReactNode;
  /** Starts from the width of its text, so that a row can wrap. It takes no `onPress`. */
  fitsContent?: boolean;
}

export function StatTile({
  label,
  value,
  layout = 'count',
  isAlert = false,
  isSelected = false,
  onPress,
  footer,
  fitsContent = false,
}: StatTileProps) {
  const isCount = layout === 'count';
  const emphasisColor = isAlert ? '$danger' : isSelected ? '$accent' : undefined;
  const labelText = (
    <Text
      variant="caption"
      color={emphasisColor ?? '$textSecondary'}
      textAlign={isCount ? 'center' : 'left'}
      numberOfLines={isCount ? 1 : undefined}
      adjustsFontSizeToFit={isCount}
    >
      {label}
    </Text>
  );
  const tile = (
    <YStack
      flexGrow={1}
      minHeight="$listRow"
      padding={isCount ? '$xxs' : '$md'}
      gap={isCount ? '$none' : '$xxs'}
      alignItems={isCount ? 'center' : 'flex-start'}
      justifyContent={isCount ? 'center' : 'flex-start'}
      borderRadius="$tile"
      borderWidth={borderWidth.strong}
      borderColor={isSelected ? emphasisColor : '$transparent'}
      backgroundColor={isAlert ? '$dangerTonal' : isSelected ? '$accentTonal' : '$surface'}
    >
      {!isCount && labelText}
      <Text variant="title" color={emphasisColor}>
        {value}
      </Text>
      {isCount && labelText}
      {footer}
    </YStack>
  );

  if (fitsContent) return tile;
  if (!onPress) return <YStack flex={1}>{tile}</YStack>;
  return (
    <PressableScale
      aria-label={`${label}: ${value}`}
      aria-selected={isSelected}
      onPress={onPress}
      flex={1}
    >
      {tile}
    </PressableScale>
  );
}
