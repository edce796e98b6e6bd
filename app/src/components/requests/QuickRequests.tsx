import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { CATEGORY_ICONS } from '@/constants/service-requests';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import { useStayRequests } from '@/hooks/requests/useServiceRequest';
import { useUnsentOrders } from '@/hooks/requests/useUnsentOrders';
import { useIsStayActive } from '@/hooks/stays/useGuestStays';
import { useIsOnline } from '@/hooks/useIsOnline';
import { localizeText } from '@/i18n';
import type { RouteParams } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getServerTime } from '@/services/clock';
import { sendOrder, withdrawOrder } from '@/services/orders';
import type { CatalogItem } from '@/services/queries/catalog';
import type { GuestStay } from '@/services/queries/stays';
import { setCartQuantity } from '@/stores/cart.store';
import { buildRequestLine, findServiceHours, isWithinHours } from '@/utils/catalog';
import { isOpenRequest, type RequestContent } from '@/utils/service-requests';

interface QuickRequestsProps {
  stay: GuestStay;
  heading: ReactNode;
}

/** One touch sends an item. While that request is open, the chip opens it instead of repeating it. */
export function QuickRequests({ stay, heading }: QuickRequestsProps) {
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isStayActive = useIsStayActive(stay);
  const { data: catalog } = useCatalog(stay.propertyId);
  const { data: requests = [] } = useStayRequests(stay.id);
  const unsentOrders = useUnsentOrders(stay.id, requests);
  const quickItems = catalog?.items.filter((item) => item.quickRequest && item.available) ?? [];
  if (!isStayActive || quickItems.length === 0) return null;

  function findOpenRequest(itemId: string): RouteParams['RequestDetail'] | undefined {
    const hasItem = ({ items }: RequestContent) => items.some((line) => line.itemId === itemId);
    const order = unsentOrders.find(({ payload }) => hasItem(payload));
    const request = requests.find((candidate) => isOpenRequest(candidate) && hasItem(candidate));
    return order ? { clientId: order.clientId } : request && { requestId: request.id };
  }

  function requestItem(item: CatalogItem) {
    const { category } = item;
    // Outside the service hours the guest has to choose a time.
    if (!isWithinHours(findServiceHours(catalog, category), getServerTime())) {
      setCartQuantity({ stayId: stay.id, category }, item.id, 1);
      navigation.navigate('ReviewOrder', { category });
      return;
    }

    const items = [buildRequestLine(item, 1)];
    const clientId = sendOrder({
      stayId: stay.id,
      category,
      items,
      note: '',
      preferredAt: null,
    });
    const undoRequest = () =>
      withdrawOrder(stay.id, clientId).then(
        () => showToast({ message: t('headlines.cancelled') }),
        showErrorToast,
      );
    showToast({
      message: t(isOnline ? 'oneTouch.requested' : 'oneTouch.queued', {
        name: localizeText(item.name),
      }),
      action: { label: t('common:actions.undo'), onPress: undoRequest },
    });
  }

  return (
    <YStack gap="$sm">
      {heading}
      <ChipRow scrollsToSelection={false}>
        {quickItems.map((item) => {
          const openRequest = findOpenRequest(item.id);
          return (
            <Chip
              key={item.id}
              size="medium"
              label={localizeText(item.name)}
              icon={openRequest ? 'schedule' : (item.icon ?? CATEGORY_ICONS[item.category])}
              isSelected={openRequest !== undefined}
              onPress={() =>
                openRequest ? navigation.navigate('RequestDetail', openRequest) : requestItem(item)
              }
            />
          );
        })}
      </ChipRow>
    </YStack>
  );
}
