import { XStack } from '@tamagui/stacks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListGroupSkeleton } from '@/components/ui/Skeleton';
import { Badge } from '@/components/ui/Badge';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollBody } from '@/components/ui/ScrollBody';

interface EditableRowListProps<Item> {
  query: UseQueryResult<Item[]>;
  filterItem?: (item: Item) => boolean;
  describeItem: (item: Item) => { title: string; subtitle: string };
  emptyState: EmptyStateProps;
  onEdit: (item: Item) => void;
}

/** The list in front of the tariff, zone and closure editors. */
export function EditableRowList<Item extends { id: string; active: boolean }>({
  query,
  filterItem = () => true,
  describeItem,
  emptyState,
  onEdit,
}: EditableRowListProps<Item>) {
  const { t } = useTranslation('tariffs');

  function renderRow(item: Item) {
    return (
      <ListRow key={item.id} {...describeItem(item)} onPress={() => onEdit(item)}>
        {!item.active && (
          <XStack>
            <Badge label={t('inactive')} icon="visibility-off" tone="warning" />
          </XStack>
        )}
      </ListRow>
    );
  }

  return (
    <QueryState query={query} skeleton={<ListGroupSkeleton rowCount={6} />}>
      {(items) => (
        <ScrollBody onRefresh={query.refetch}>
          {items.some(filterItem) ? (
            <ListGroup>{items.filter(filterItem).map(renderRow)}</ListGroup>
          ) : (
            <EmptyState {...emptyState} />
          )}
        </ScrollBody>
      )}
    </QueryState>
  );
}
