import { useTranslation } from 'react-i18next';

import { CategoryItemList } from '@/components/catalog-editor/CategoryItemList';
import { StarterCatalogOffer } from '@/components/catalog-editor/StarterCatalogOffer';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { CATEGORIES, CATEGORY_ICONS } from '@/constants/service-requests';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { ScreenProps } from '@/navigation/types';

export function CatalogEditorScreen({ route, navigation }: ScreenProps<'CatalogEditor'>) {
  const { t } = useTranslation(['catalogEditor', 'requests']);
  const category = route.params?.category ?? 'food';
  const { propertyId, propertyName } = useMembership();
  const query = useCatalog(propertyId, true);
  const items = query.data?.items ?? [];
  const hasItems = items.length > 0;
  const canReorder = items.filter((item) => item.category === category).length > 1;
  const addItem = () => navigation.navigate('CatalogItemForm', { category });

  const reorderButton = canReorder && (
    <IconButton
      icon="swap-vert"
      label={t('order.title')}
      onPress={() => navigation.navigate('CatalogOrder', { category })}
    />
  );
  const categoryChips = hasItems && (
    <ChipRow>
      {CATEGORIES.map((value) => (
        <Chip
          key={value}
          label={t(`requests:categories.${value}`)}
          icon={CATEGORY_ICONS[value]}
          isSelected={value === category}
          onPress={() => navigation.setParams({ category: value })}
        />
      ))}
    </ChipRow>
  );
  const footer = hasItems && (
    <ActionBar>
      <Button label={t('addItem')} icon="add" flex={1} onPress={addItem} />
    </ActionBar>
  );

  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={propertyName} trailing={reorderButton} />}
      toolbar={categoryChips}
      footer={footer}
    >
      <QueryState query={query} skeleton={<ListSkeleton thumbnail="md" />}>
        {(catalog) =>
          hasItems ? (
            <CategoryItemList
              key={category}
              catalog={catalog}
              category={category}
              onRefresh={query.refetch}
            />
          ) : (
            <StarterCatalogOffer propertyId={propertyId} onAddItem={addItem} />
          )
        }
      </QueryState>
    </Screen>
  );
}
