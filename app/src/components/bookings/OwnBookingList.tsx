import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { useOwnBookings } from '@/hooks/bookings/useBookings';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { sortOwnBookings } from '@/utils/bookings';

import { BookingCard } from './BookingCard';

export function OwnBookingList() {
  const { t } = useTranslation('bookings');
  const navigation = useAppNavigation();
  const query = useOwnBookings();
  const bookAction = {
    label: t('bookTravel'),
    onPress: () => navigation.navigate('TravelServices'),
  };

  return (
    <QueryState query={query}>
      {(bookings) => (
        <ListBody
          data={sortOwnBookings(bookings)}
          keyExtractor={(booking) => booking.id}
          renderItem={({ item }) => <BookingCard booking={item} />}
          onRefresh={query.refetch}
          pagination={query}
          ListFooterComponent={
            bookings.length > 0 ? <Button {...bookAction} icon="add" variant="tonal" /> : null
          }
          ListEmptyComponent={
            <EmptyState
              artwork="scene-sea-temple"
              icon="local-taxi"
              title={t('empty.title')}
              message={t('empty.message')}
              action={bookAction}
            />
          }
        />
      )}
    </QueryState>
  );
}
