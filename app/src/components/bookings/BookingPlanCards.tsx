import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { RouteCard } from '@/components/travel/RouteCard';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useDirections } from '@/components/ui/useDirections';
import { LOCATION_ICONS } from '@/constants/bookings';
import type { Booking } from '@/services/queries/bookings';
import { getReturnTime } from '@/utils/bookings';
import { formatDateTime } from '@/utils/dates';

type Row = [label: string, value: string | number];

function listDetailRows({ details, startAt }: Booking, t: TFunction<'travel'>): Row[] {
  switch (details?.type) {
    case 'transfer':
      return [
        [t('fields.luggageCount'), details.luggageCount],
        [t('fields.vehicleClass'), t(`vehicleClasses.${details.vehicleClass}`)],
        [t('fields.flightNumber'), details.flightNumber],
      ];
    case 'vehicle':
      return [
        [t('fields.dayCount'), details.dayCount],
        [t('fields.returnAt'), formatDateTime(getReturnTime(startAt, details.dayCount))],
      ];
    case 'guide':
      return [
        [t('fields.dayCount'), details.dayCount],
        [t('fields.language'), t(`languages.${details.language}`)],
      ];
    default:
      return [];
  }
}

/** What was booked: where, when and for whom. */
export function BookingPlanCards({ booking }: { booking: Booking }) {
  const { t } = useTranslation('travel');
  const openDirections = useDirections();
  const { details, note } = booking;
  const rows: Row[] = [
    [t('fields.when'), formatDateTime(booking.startAt)],
    [t('fields.partySize'), booking.partySize],
    ...listDetailRows(booking, t).filter(([, value]) => value !== ''),
  ];

  return (
    <>
      {details?.type === 'transfer' && (
        <RouteCard
          pickup={details.pickup}
          dropOff={details.dropOff}
          estimate={booking.estimate}
          onPressEnd={(end) => openDirections(details[end])}
        />
      )}
      {(details?.type === 'vehicle' || details?.type === 'guide') && (
        <ListGroup>
          <ListRow
            icon={LOCATION_ICONS[details.pickup.kind]}
            title={details.pickup.label}
            subtitle={t('fields.meetingPoint')}
            trailing={<Icon name="map" />}
            onPress={() => openDirections(details.pickup)}
          />
        </ListGroup>
      )}
      <Card gap="$sm">
        <SectionHeader size="small" title={t('details')} />
        {rows.map(([label, value]) => (
          <DetailRow key={label} label={label} value={String(value)} />
        ))}
        {note !== '' && (
          <>
            <Divider />
            <Text variant="bodySmall">{note}</Text>
          </>
        )}
      </Card>
    </>
  );
}
