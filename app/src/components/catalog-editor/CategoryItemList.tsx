import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { CATEGORY_ICONS } from '@/constants/service-requests';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Catalog, ServiceCategory } from '@/services/queries/catalog';
import { findServiceHours } from '@/utils/catalog';

import { EditableItemCard } from './EditableItemCard';

interface CategoryItemListProps {
  catalog: Catalog;
  category: ServiceCategory;
  onRefresh: () => Promise<unknown>;
}

export function CategoryItemList({ catalog, category, onRefresh }: CategoryItemListProps) {
  const { t } = useTranslation(['catalogEditor', 'catalog', 'requests']);
  const navigation = useAppNavigation();
  const hours = findServiceHours(catalog, category);
  return (
    <ListBody
      data={catalog.items.filter((item) => item.category === category)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <EditableItemCard
          item={item}
          onPress={() => navigation.navigate('CatalogItemForm', { category, itemId: item.id })}
        />
      )}
      ListHeaderComponent={
        <ListGroup>
          <ListRow
            icon="schedule"
            title={t('hours.title')}
            subtitle={hours ? t('hours.range', { ...hours }) : t('catalog:alwaysOpen')}
            onPress={() => navigation.navigate('ServiceHours', { category })}
          />
        </ListGroup>
      }
      ListEmptyComponent={
        <EmptyState
          icon={CATEGORY_ICONS[category]}
          title={t('emptyCategoryTitle', { category: t(`requests:categories.${category}`) })}
          message={t('emptyCategoryMessage')}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
