import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SoldOutRow } from '@/components/queue/SoldOutRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { CATEGORIES } from '@/constants/service-requests';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { ServiceCategory } from '@/services/queries/catalog';
import { searchItems } from '@/utils/catalog';

export function SoldOutScreen() {
  const { t } = useTranslation(['queue', 'requests', 'common']);
  const catalogQuery = useCatalog(useMembership().propertyId);
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<ServiceCategory | null>(null);

  return (
    <Screen
      header={<StackHeader title={t('soldOut.title')} subtitle={t('soldOut.subtitle')} />}
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('soldOut.search')}
          />
          <ChipRow>
            {[null, ...CATEGORIES].map((value) => (
              <Chip
                key={value ?? 'all'}
                label={value ? t(`requests:categories.${value}`) : t('common:all')}
                isSelected={value === category}
                onPress={() => setCategory(value)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <QueryState query={catalogQuery} skeleton={<ListSkeleton thumbnail="sm" />}>
        {({ items }) => (
          <ListBody
            data={searchItems(items, searchText).filter(
              (item) => category === null || item.category === category,
            )}
            keyExtractor={({ id }) => id}
            // The key resets a pending switch when the list recycles its row.
            renderItem={({ item }) => <SoldOutRow key={item.id} item={item} />}
            onRefresh={catalogQuery.refetch}
            ListEmptyComponent={
              items.length === 0 ? (
                <EmptyState
                  icon="restaurant-menu"
                  artwork="scene-warung"
                  title={t('soldOut.empty.title')}
                  message={t('soldOut.empty.message')}
                />
              ) : (
                <EmptyState
                  icon="search-off"
                  title={t('soldOut.noMatch.title')}
                  message={t('soldOut.noMatch.message')}
                />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
