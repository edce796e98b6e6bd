import { useOrphanedOrders } from '@/hooks/requests/useUnsentOrders';

import { UnsentOrderListCard } from './RequestListCard';

export function OrphanedOrderCards() {
  return useOrphanedOrders().map((order) => (
    <UnsentOrderListCard key={order.clientId} order={order} />
  ));
}
