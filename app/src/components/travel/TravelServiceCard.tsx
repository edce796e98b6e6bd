import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { useIsNarrowLayout } from '@/components/ui/useIsNarrowLayout';
import { BOOKING_TYPE_ICONS, TRAVEL_TYPE_ARTWORK } from '@/constants/bookings';
import type { Tariff } from '@/hooks/tariffs/useTariffs';
import type { TravelType } from '@/services/queries/bookings';
import { formatTariffPrice } from '@/utils/bookings';

interface TravelServiceCardProps {
  type: TravelType;
  /** Ordered by price, as the server lists them. */
  tariffs: Tariff[];
  onPress: () => void;
}

export function TravelServiceCard({ type, tariffs, onPress }: TravelServiceCardProps) {
  const { t } = useTranslation('travel');
  const isNarrow = useIsNarrowLayout();
  const cheapest = tariffs.find(
    (tariff) => tariff.type === type && tariff.active && tariff.priceIdr,
  );
  return (
    <Card paddingVertical="$none" paddingHorizontal="$md">
      <ListRow
        title={t(`types.${type}`)}
        subtitle={t(`taglines.${type}`)}
        leading={
          <Thumbnail
            artwork={TRAVEL_TYPE_ARTWORK[type]}
            icon={BOOKING_TYPE_ICONS[type]}
            size={isNarrow ? 'md' : 'lg'}
          />
        }
        onPress={onPress}
      >
        {cheapest && (
          <Text variant="labelStrong" color="$accent">
            {t('fromPrice', { price: formatTariffPrice(cheapest) })}
          </Text>
        )}
      </ListRow>
    </Card>
  );
}
