import { XStack, YStack } from '@tamagui/stacks';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { TransferEstimate } from '@/services/queries/bookings';
import { discSize } from '@/theme';
import { formatDistance } from '@/utils/geography';

const PENDING_VALUE = '…';

function Figure({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <XStack flexGrow={1} flexShrink={1} gap="$md" alignItems="center">
      <YStack width={discSize.lg} alignItems="center">
        <Icon name={icon} />
      </YStack>
      <YStack flexShrink={1}>
        <Text variant="caption" color="$activeRequestTextSecondary">
          {label}
        </Text>
        <Text variant="heading">{value}</Text>
      </YStack>
    </XStack>
  );
}

/** `estimate` is null while it loads. */
export function RouteEstimate({ estimate }: { estimate: TransferEstimate | null }) {
  const { t } = useTranslation('travel');
  const range = { min: estimate?.minDurationMinutes, max: estimate?.maxDurationMinutes };
  return (
    <XStack
      aria-live="polite"
      paddingHorizontal="$lg"
      paddingVertical="$md"
      alignItems="center"
      backgroundColor="$activeRequestSurface"
    >
      {estimate?.needsBoat ? (
        <XStack flex={1} gap="$md" alignItems="center">
          <YStack width={discSize.lg} alignItems="center">
            <Icon name="directions-boat" />
          </YStack>
          <Text variant="label" flex={1}>
            {t('route.needsBoat')}
          </Text>
        </XStack>
      ) : (
        <>
          <Figure
            icon="route"
            label={t(estimate?.isApproximate ? 'route.approximateDistance' : 'route.distance')}
            value={estimate ? formatDistance(estimate.distanceKm) : PENDING_VALUE}
          />
          <Figure
            icon="schedule"
            label={t(estimate?.isApproximate ? 'route.approximateDuration' : 'route.duration')}
            value={estimate ? t('route.minuteRange', range) : PENDING_VALUE}
          />
        </>
      )}
    </XStack>
  );
}
