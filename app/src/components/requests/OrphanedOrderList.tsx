import { useTranslation } from 'react-i18next';

import { NoStayState } from '@/components/stays/NoStayState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOrphanedOrders } from '@/hooks/requests/useUnsentOrders';

import { OrphanedOrderCards } from './OrphanedOrderCards';

/** The request list of a guest who has no stay. */
export function OrphanedOrderList() {
  const { t } = useTranslation('requests');
  const orders = useOrphanedOrders();
  if (orders.length === 0) return <NoStayState />;
  return (
    <ScrollBody>
      <SectionHeader title={t('unsent.section')} />
      <OrphanedOrderCards />
    </ScrollBody>
  );
}
