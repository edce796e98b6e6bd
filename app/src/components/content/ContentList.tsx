import { XStack } from '@tamagui/stacks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListBody } from '@/components/ui/ListBody';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Thumbnail } from '@/components/ui/Thumbnail';
import type { Place } from '@/services/queries/places';
import { filterBySearch } from '@/utils/search';

type ContentItem = Pick<Place, 'id' | 'artwork' | 'photo' | 'isHidden'>;

interface ContentListProps<Item> {
  title: string;
  searchLabel: string;
  addLabel: string;
  emptyTitle: string;
  emptyIcon: IconName;
  query: UseQueryResult<Item[]>;
  getTitle: (item: Item) => string;
  getSubtitle: (item: Item) => string;
  /** Without `item`, opens an empty editor. */
  onEdit: (item?: Item) => void;
}

/** The searchable list in front of the place and event editors. */
export function ContentList<Item extends ContentItem>({
  title,
  searchLabel,
  addLabel,
  emptyTitle,
  emptyIcon,
  query,
  getTitle,
  getSubtitle,
  onEdit,
}: ContentListProps<Item>) {
  const { t } = useTranslation('content');
  const [searchText, setSearchText] = useState('');
  const addButton = (
    <IconButton icon="add" variant="primary" label={addLabel} onPress={() => onEdit()} />
  );

  function renderItem({ item }: { item: Item }) {
    return (
      <Card paddingVertical="$none" paddingHorizontal="$md">
        <ListRow
          title={getTitle(item)}
          subtitle={getSubtitle(item)}
          leading={
            <Thumbnail
              url={item.photo?.thumbnailUrl}
              artwork={item.artwork}
              isDimmed={item.isHidden}
            />
          }
          onPress={() => onEdit(item)}
        >
          {item.isHidden && (
            <XStack>
              <Badge label={t('hidden')} icon="visibility-off" tone="warning" />
            </XStack>
          )}
        </ListRow>
      </Card>
    );
  }

  return (
    <Screen
      header={<StackHeader title={title} trailing={addButton} />}
      toolbar={
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={searchLabel} />
      }
    >
      <QueryState query={query} skeleton={<ListSkeleton thumbnail="sm" />}>
        {(items) => (
          <ListBody
            data={filterBySearch(items, searchText, getTitle)}
            keyExtractor={(item) => item.id}
            renderItem={renderItem}
            onRefresh={query.refetch}
            ListEmptyComponent={
              <EmptyState
                icon={items.length > 0 ? 'search-off' : emptyIcon}
                artwork={items.length > 0 ? undefined : 'scene-sea-temple'}
                title={items.length > 0 ? t('noMatches') : emptyTitle}
                message={t(items.length > 0 ? 'noMatchesHint' : 'emptyHint')}
                action={{ label: addLabel, onPress: () => onEdit() }}
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
