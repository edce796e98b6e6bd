import { useState, type ReactElement } from 'react';

import { QueueSkeleton } from '@/components/queue/QueueSkeleton';
import { QueueEmptyState } from '@/components/queue/QueueEmptyState';
import { QueueHeader } from '@/components/queue/QueueHeader';
import { QueueList } from '@/components/queue/QueueList';
import { QueueToolbar } from '@/components/queue/QueueToolbar';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useMembership } from '@/hooks/account/useWorkspace';
import { usePreloadedOrderOptions, useUnsentManualOrders } from '@/hooks/queue/useManualOrders';
import { useFinishedQueue, useOpenQueue } from '@/hooks/queue/useQueue';
import { useQueueAlert } from '@/hooks/queue/useQueueAlert';
import { useNow } from '@/hooks/useNow';
import { buildQueueRows, DEFAULT_FILTERS, groupRequests, hasActiveFilter } from '@/utils/queue';

function PropertyQueue({ propertyId }: { propertyId: string }) {
  const now = useNow();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const openQuery = useOpenQueue(propertyId);
  const finishedQuery = useFinishedQueue(propertyId, filters);
  const unsentEntries = useUnsentManualOrders(propertyId);
  useQueueAlert(openQuery.data);
  usePreloadedOrderOptions(propertyId);

  const isFinishedShown = filters.section === 'finished';
  const shownQuery = isFinishedShown ? finishedQuery : openQuery;
  const groups = groupRequests(openQuery.data ?? [], filters, now);
  const rows = buildQueueRows(groups, finishedQuery.data ?? [], filters.section);

  function renderEmptyContent(): ReactElement | null {
    const hasPinnedRows = rows.length + unsentEntries.length > 0;
    const isFiltered = hasActiveFilter(filters);
    if (hasPinnedRows && (!isFiltered || filters.section === 'overdue')) return null;
    return (
      <QueryState query={shownQuery} skeleton={<QueueSkeleton />} isInline>
        {() => (
          <QueueEmptyState
            isFiltered={isFiltered}
            onClearFilters={() => setFilters(DEFAULT_FILTERS)}
          />
        )}
      </QueryState>
    );
  }

  return (
    <Screen
      header={<QueueHeader />}
      toolbar={
        <QueueToolbar groups={openQuery.data && groups} filters={filters} onChange={setFilters} />
      }
    >
      <QueueList
        rows={rows}
        unsentEntries={unsentEntries}
        emptyContent={renderEmptyContent()}
        filters={filters}
        onFiltersChange={setFilters}
        onRefresh={shownQuery.refetch}
        pagination={isFinishedShown ? finishedQuery : undefined}
      />
    </Screen>
  );
}

export function QueueScreen() {
  const { propertyId } = useMembership();
  // The key clears the filters when the property changes.
  return <PropertyQueue key={propertyId} propertyId={propertyId} />;
}
