import { useTranslation } from 'react-i18next';

import { StayStatusNotice } from '@/components/stays/StayStatusNotice';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListBody } from '@/components/ui/ListBody';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { CATEGORIES_WITH_OPTIONAL_ITEMS, CATEGORY_ICONS } from '@/constants/service-requests';
import { useCart } from '@/hooks/catalog/useCart';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useCatalogFilter } from '@/hooks/catalog/useCatalogFilter';
import { useIsStayActive } from '@/hooks/stays/useGuestStays';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceCategory } from '@/services/queries/catalog';
import type { GuestStay } from '@/services/queries/stays';
import { setCartQuantity } from '@/stores/cart.store';
import { findServiceHours, isWithinHours } from '@/utils/catalog';

import { CartBar } from './CartBar';
import { CatalogFilters } from './CatalogFilters';
import { CatalogItemCard } from './CatalogItemCard';

interface CatalogViewProps {
  stay: GuestStay;
  category: ServiceCategory;
}

function EmptyCatalogState({ stay, category }: CatalogViewProps) {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      artwork="scene-warung"
      icon={CATEGORY_ICONS[category]}
      title={t('emptyTitle')}
      message={t('emptyMessage', { property: stay.property.name })}
      action={{
        label: t('askFrontDesk'),
        onPress: () => navigation.navigate('ChatThread', { threadId: stay.id }),
      }}
    />
  );
}

export function CatalogView({ stay, category }: CatalogViewProps) {
  const { t } = useTranslation(['catalog', 'requests']);
  const now = useNow();
  const isStayActive = useIsStayActive(stay);
  const query = useCatalog(stay.propertyId);
  const items = query.data?.items.filter((item) => item.category === category) ?? [];
  const hours = findServiceHours(query.data, category);
  const filter = useCatalogFilter(items);
  const cartId = { stayId: stay.id, category };
  const cart = useCart(cartId, items);

  const title = t(`requests:categories.${category}`);
  const searchLabel = t('search', { category: title });
  const isSearching = filter.searchText !== null;
  const isOpen = isWithinHours(hours, now);
  const hoursText = hours
    ? t(isOpen ? 'openUntil' : 'opensAt', { time: isOpen ? hours.closesAt : hours.opensAt })
    : t('alwaysOpen');
  const hasFilters = isSearching || filter.sections.length > 1 || filter.diets.length > 0;
  const canReview =
    cart.itemCount > 0 ||
    (query.data !== undefined && CATEGORIES_WITH_OPTIONAL_ITEMS.includes(category));
  const closedNotice =
    hours && !isOpen ? (
      <Banner
        icon="schedule"
        message={t('closed', { opensAt: hours.opensAt, closesAt: hours.closesAt })}
      />
    ) : null;

  const searchButton = isSearching ? (
    <IconButton icon="close" label={t('closeSearch')} onPress={filter.clearFilter} />
  ) : (
    <IconButton
      icon="search"
      label={searchLabel}
      onPress={() => filter.changeFilter({ searchText: '', section: null })}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={query.data && hoursText}
          trailing={items.length > 0 && searchButton}
        />
      }
      toolbar={hasFilters && <CatalogFilters filter={filter} searchLabel={searchLabel} />}
      footer={isStayActive && canReview && <CartBar category={category} cart={cart} />}
    >
      <QueryState query={query} skeleton={<ListSkeleton thumbnail="xl" />}>
        {() => (
          <ListBody
            // A new key scrolls back to the top when the section changes.
            key={filter.section}
            data={filter.matchingItems}
            keyExtractor={({ id }) => id}
            onRefresh={query.refetch}
            ListHeaderComponent={isStayActive ? closedNotice : <StayStatusNotice stay={stay} />}
            ListEmptyComponent={
              items.length === 0 ? (
                <EmptyCatalogState stay={stay} category={category} />
              ) : (
                <EmptyState
                  icon="search-off"
                  title={t('noMatchTitle')}
                  message={t('noMatchMessage')}
                  action={{ label: t('showAll'), onPress: filter.clearFilter }}
                />
              )
            }
            renderItem={({ item }) => (
              <CatalogItemCard
                item={item}
                quantity={cart.quantities[item.id] ?? 0}
                onQuantityChange={
                  isStayActive
                    ? (quantity) => setCartQuantity(cartId, item.id, quantity)
                    : undefined
                }
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}
