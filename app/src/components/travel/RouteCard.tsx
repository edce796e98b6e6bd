import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { LOCATION_ICONS } from '@/constants/bookings';
import type { BookingLocation, TransferEstimate } from '@/services/queries/bookings';
import { discSize } from '@/theme';

import { RouteEstimate } from './RouteEstimate';

export type RouteEnd = 'pickup' | 'dropOff';

interface RouteCardProps extends Record<RouteEnd, BookingLocation> {
  estimate: TransferEstimate | null | undefined;
  isEstimateLoading?: boolean;
  onPressEnd: (end: RouteEnd) => void;
  /** Without it the route is fixed, and each end shows that it opens a map. */
  onSwap?: () => void;
}

export function RouteCard({
  estimate,
  isEstimateLoading = false,
  onPressEnd,
  onSwap,
  ...locations
}: RouteCardProps) {
  const { t } = useTranslation('travel');

  function renderEnd(end: RouteEnd) {
    const { kind } = locations[end];
    // The stored label is in the language of whoever booked.
    const label = kind === 'airport' ? t('locations.airport') : locations[end].label;
    const caption = t(`fields.${end}`);
    return (
      <PressableScale
        scale="card"
        aria-label={onSwap ? `${caption}: ${label}` : t('route.openMap', { label })}
        onPress={() => onPressEnd(end)}
      >
        <XStack minHeight="$touchTarget" gap="$md" alignItems="center">
          <IconDisc icon={LOCATION_ICONS[kind]} />
          <YStack flex={1} gap="$xxs">
            <Text variant="caption" color="$textSecondary">
              {caption}
            </Text>
            <Text variant="rowTitle">{label}</Text>
          </YStack>
          {!onSwap && <Icon name="map" />}
        </XStack>
      </PressableScale>
    );
  }

  return (
    <Card padding="$none" gap="$none">
      <XStack paddingHorizontal="$lg" paddingVertical="$md" gap="$sm" alignItems="center">
        <YStack flex={1}>
          {renderEnd('pickup')}
          <YStack width={discSize.lg} alignItems="center">
            <Icon name="more-vert" size="sm" color="$outline" />
          </YStack>
          {renderEnd('dropOff')}
        </YStack>
        {onSwap && (
          <IconButton icon="swap-vert" variant="tonal" label={t('route.swap')} onPress={onSwap} />
        )}
      </XStack>
      {(estimate || isEstimateLoading) && <RouteEstimate estimate={estimate ?? null} />}
    </Card>
  );
}
