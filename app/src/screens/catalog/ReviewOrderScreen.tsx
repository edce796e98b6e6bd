import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CurrentStayGate } from '@/components/stays/CurrentStayGate';
import { QueryFallbackScreen } from '@/components/ui/QueryFallbackScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { OrderForm } from '@/forms/order/order.form';
import { useCatalog } from '@/hooks/catalog/useCatalog';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceCategory } from '@/services/queries/catalog';
import type { GuestStay } from '@/services/queries/stays';

function OrderReview({ stay, category }: { stay: GuestStay; category: ServiceCategory }) {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const query = useCatalog(stay.propertyId);

  // Back from the request returns to the tabs, not to the emptied cart.
  function openRequest(clientId: string) {
    navigation.dispatch((state) => {
      const routes = [...state.routes.slice(0, 1), { name: 'RequestDetail', params: { clientId } }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  if (query.data)
    return (
      <OrderForm stay={stay} catalog={query.data} category={category} onQueued={openRequest} />
    );
  return <QueryFallbackScreen header={<StackHeader title={t('review.title')} />} query={query} />;
}

export function ReviewOrderScreen({ route }: ScreenProps<'ReviewOrder'>) {
  const { t } = useTranslation('catalog');
  return (
    <CurrentStayGate title={t('review.title')}>
      {(stay) => <OrderReview key={stay.id} stay={stay} category={route.params.category} />}
    </CurrentStayGate>
  );
}
