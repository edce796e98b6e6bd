import type { FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListBody } from '@/components/ui/ListBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ManualOrder } from '@/services/outbox/commands/create-manual-request';
import type { OutboxEntry } from '@/services/outbox/types';
import type { QueueFilters, QueueRow, QueueSection } from '@/utils/queue';

import { QueueCard } from './QueueCard';
import { UnsentOrderCard } from './UnsentOrderCard';

interface QueueListProps extends Pick<ComponentProps<typeof ListBody>, 'onRefresh' | 'pagination'> {
  rows: QueueRow[];
  unsentEntries: OutboxEntry<ManualOrder>[];
  /** Shown below the pinned rows when the selected sections have none. */
  emptyContent: ReactElement | null;
  filters: QueueFilters;
  onFiltersChange: (filters: QueueFilters) => void;
}

function isSection(row: QueueRow): row is QueueSection {
  return typeof row === 'string';
}

export function QueueList(props: QueueListProps) {
  const { rows, unsentEntries, emptyContent, filters, onFiltersChange, ...listProps } = props;
  const { t } = useTranslation('queue');
  const listRef = useRef<FlashListRef<QueueRow>>(null);
  const firstSection = rows.find(isSection);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  function toggleSort() {
    onFiltersChange({ ...filters, sort: filters.sort === 'oldest' ? 'newest' : 'oldest' });
  }

  function renderSection(section: QueueSection) {
    return (
      <SectionHeader
        title={t(`sections.${section}`)}
        trailing={
          section === firstSection && (
            <Button
              label={t(`sort.${filters.sort}`)}
              icon="swap-vert"
              variant="text"
              size="small"
              onPress={toggleSort}
            />
          )
        }
      />
    );
  }

  return (
    <ListBody
      {...listProps}
      {...(!firstSection && { ListFooterComponent: emptyContent })}
      ref={listRef}
      data={rows}
      keyExtractor={(row) => (isSection(row) ? row : row.id)}
      getItemType={(row) => typeof row}
      renderItem={({ item }) =>
        isSection(item) ? renderSection(item) : <QueueCard request={item} />
      }
      ListHeaderComponent={
        unsentEntries.length > 0 ? (
          <YStack gap="$md">
            {unsentEntries.map((entry) => (
              <UnsentOrderCard key={entry.clientId} entry={entry} />
            ))}
          </YStack>
        ) : null
      }
    />
  );
}
