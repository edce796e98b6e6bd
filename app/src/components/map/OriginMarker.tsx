import { XStack } from '@tamagui/stacks';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/services/device/types';
import { PIN_SIZE } from '@/services/map/layout';
import { borderWidth, COMPACT_FONT_SCALE_LIMIT, shadow } from '@/theme';

/** The point that distances are measured from. */
export interface MapOrigin {
  location: Coordinates;
  label: string;
  icon: IconName;
}

export function OriginMarker({ label, icon }: Omit<MapOrigin, 'location'>) {
  return (
    <XStack
      minHeight={PIN_SIZE}
      paddingHorizontal="$sm"
      gap="$xs"
      alignItems="center"
      borderRadius="$pill"
      borderWidth={borderWidth.thick}
      borderColor="$surface"
      backgroundColor="$inverseSurface"
      boxShadow={shadow.floating}
    >
      <Icon name={icon} size="xs" color="$onInverseSurface" />
      <Text
        variant="badge"
        color="$onInverseSurface"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {label}
      </Text>
    </XStack>
  );
}
