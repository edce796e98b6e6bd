import { YStack } from '@tamagui/stacks';
import { memo, type ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PIN_SIZE } from '@/services/map/layout';
import {
  borderWidth,
  COMPACT_FONT_SCALE_LIMIT,
  discSize,
  shadow,
  size,
  type ColorToken,
} from '@/theme';

interface PinDiscProps {
  /** The accessible name. The map handles the press. */
  label: string;
  fill: ColorToken;
  isSelected?: boolean;
  badge?: ReactNode;
  children: ReactNode;
}

function PinDisc({ label, fill, isSelected = false, badge, children }: PinDiscProps) {
  const diameter = isSelected ? discSize.md : PIN_SIZE;
  return (
    <YStack
      accessible
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      width={size.touchTarget}
      height={size.touchTarget}
      alignItems="center"
      justifyContent="center"
    >
      <YStack
        minWidth={diameter}
        height={diameter}
        paddingHorizontal="$xxs"
        alignItems="center"
        justifyContent="center"
        borderRadius="$pill"
        borderWidth={borderWidth.thick}
        borderColor="$surface"
        backgroundColor={fill}
        boxShadow={shadow.floating}
      >
        {children}
      </YStack>
      {badge}
    </YStack>
  );
}

interface MapPinProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
}

export const MapPin = memo(function MapPin({ label, icon, isSelected }: MapPinProps) {
  return (
    <PinDisc label={label} fill={isSelected ? '$warning' : '$primary'} isSelected={isSelected}>
      <Icon
        name={icon}
        size={isSelected ? 'lg' : 'sm'}
        color={isSelected ? '$onStatus' : '$onPrimary'}
      />
    </PinDisc>
  );
});

interface ClusterPinProps {
  label: string;
  count: number;
  /** With an icon, the count moves to the pin's corner. */
  icon?: IconName;
}

export const ClusterPin = memo(function ClusterPin({ label, count, icon }: ClusterPinProps) {
  const countText = (
    <Text variant="badge" color="$accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
      {icon ? String(count) : `+${count}`}
    </Text>
  );
  if (!icon) {
    return (
      <PinDisc label={label} fill="$surface">
        {countText}
      </PinDisc>
    );
  }
  const badge = (
    <YStack
      position="absolute"
      top="$xxs"
      right={0}
      minWidth="$count"
      minHeight="$count"
      paddingHorizontal="$xs"
      alignItems="center"
      justifyContent="center"
      borderRadius="$pill"
      backgroundColor="$surface"
      boxShadow={shadow.floating}
    >
      {countText}
    </YStack>
  );
  return (
    <PinDisc label={label} fill="$primary" badge={badge}>
      <Icon name={icon} size="sm" color="$onPrimary" />
    </PinDisc>
  );
});
