import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/ui/Skeleton';
import { BookingCard } from '@/components/bookings/BookingCard';
import { QueuePicker } from '@/components/bookings/QueuePicker';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useBookingQueue, useBookingQueueCounts } from '@/hooks/bookings/useBookings';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { BookingQueue } from '@/services/queries/bookings';

export function BookingQueueScreen() {
  const { t } = useTranslation(['bookingQueue', 'common']);
  const [queue, setQueue] = useState<BookingQueue>('quote');
  const [searchText, setSearchText] = useState('');
  const reference = useDebouncedValue(searchText.trim());
  const counts = useBookingQueueCounts();
  const query = useBookingQueue(queue, reference);

  const toolbar = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('search')} />
      {reference === '' && <QueuePicker value={queue} counts={counts.data} onChange={setQueue} />}
    </>
  );
  const emptyState = reference ? (
    <EmptyState icon="search-off" title={t('noMatch.title')} message={t('noMatch.message')} />
  ) : (
    <EmptyState
      icon="task-alt"
      artwork="scene-cliff-beach"
      title={t('emptyTitle')}
      message={t(`emptyMessages.${queue}`)}
    />
  );

  return (
    <Screen header={<TabHeader title={t('common:tabs.bookings')} />} toolbar={toolbar}>
      <QueryState query={query} skeleton={<ListSkeleton thumbnail="sm" />}>
        {(bookings) => (
          <ListBody
            key={queue}
            data={bookings}
            keyExtractor={(booking) => booking.id}
            renderItem={({ item }) => <BookingCard booking={item} showsGuest />}
            onRefresh={() => Promise.all([query.refetch(), counts.refetch()])}
            pagination={query}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryState>
    </Screen>
  );
}
