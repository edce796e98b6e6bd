import { useTranslation } from 'react-i18next';

import { EventCard } from '@/components/events/EventCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useUpcomingEvents } from '@/hooks/events/useUpcomingEvents';
import type { CalendarEvent } from '@/services/queries/events';
import { formatDate } from '@/utils/dates';

/** A string is a section's title. */
type Row = string | CalendarEvent;

function groupByMonth(events: CalendarEvent[]): Row[][] {
  const sections = new Map<string, Row[]>();
  for (const event of events) {
    const month = formatDate(event.startAt, 'MMMM yyyy');
    sections.set(month, [...(sections.get(month) ?? [month]), event]);
  }
  return [...sections.values()];
}

function renderRow({ item }: { item: Row }) {
  return typeof item === 'string' ? <SectionHeader title={item} /> : <EventCard event={item} />;
}

export function EventsScreen() {
  const { t } = useTranslation('events');
  const { query, datedEvents, dailyEvents } = useUpcomingEvents();
  const [firstMonth = [], ...laterMonths] = groupByMonth(datedEvents);
  // Daily shows follow the first month, where a guest on a short stay still finds them.
  const dailySection = dailyEvents.length > 0 ? [t('everyDay'), ...dailyEvents] : [];

  return (
    <Screen header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}>
      <QueryState query={query} skeleton={<ListSkeleton thumbnail="lg" />}>
        {() => (
          <ListBody
            data={[...firstMonth, ...dailySection, ...laterMonths.flat()]}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id + row.startAt)}
            getItemType={(row) => typeof row}
            renderItem={renderRow}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon="event"
                artwork="scene-ceremony"
                title={t('empty')}
                message={t('emptyHint')}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
