import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { useCurrentStay, useIsStayActive } from '@/hooks/stays/useGuestStays';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { copyOrderToCart } from '@/stores/cart.store';
import { isOpenRequest, isRateable } from '@/utils/service-requests';

/** The buttons of a finished request: "Order again" during the stay, and "Rate" until it is rated. */
export function useFollowUpActions(request: ServiceRequest | undefined): ButtonProps[] {
  const { t } = useTranslation('requests');
  const navigation = useAppNavigation();
  const now = useNow();
  const stay = useCurrentStay();
  const isStayActive = useIsStayActive(stay);
  if (!request || isOpenRequest(request)) return [];

  const { id: requestId, category } = request;
  const actions: ButtonProps[] = [];
  // A photo is not copied, so a request that had only a photo has nothing to repeat.
  const isRepeatable = request.items.length > 0 || request.note !== '';
  if (stay?.id === request.stayId && isStayActive && isRepeatable) {
    const repeatOrder = () => {
      copyOrderToCart({ stayId: stay.id, category }, request);
      navigation.navigate('ReviewOrder', { category });
    };
    actions.push({
      label: t('orderAgain'),
      icon: 'replay',
      variant: 'tonal',
      onPress: repeatOrder,
    });
  }
  if (isRateable(request, now)) {
    actions.push({
      label: t('rate'),
      icon: 'star',
      onPress: () => navigation.navigate('RateService', { requestId }),
    });
  }
  return actions;
}
