import type { CatalogItem } from '@/services/queries/catalog';
import { useStoredCart, type CartId } from '@/stores/cart.store';
import { buildRequestLine } from '@/utils/catalog';
import { calculateTotal } from '@/utils/service-requests';

/** The stored cart, priced from the current catalogue. `lines` holds only what can be ordered. */
export function useCart(cartId: CartId, catalogItems: readonly CatalogItem[]) {
  const cart = useStoredCart(cartId);
  const chosenItems = catalogItems.filter(
    ({ id, category }) => category === cartId.category && id in cart.quantities,
  );
  const lines = chosenItems
    .filter((item) => item.available)
    .map((item) => buildRequestLine(item, cart.quantities[item.id] ?? 0));

  return {
    ...cart,
    lines,
    totalIdr: calculateTotal(lines),
    itemCount: lines.reduce((itemCount, { qty }) => itemCount + qty, 0),
    soldOutItems: chosenItems.filter((item) => !item.available),
    hasUnlistedItems: Object.keys(cart.quantities).length > chosenItems.length,
  };
}

export type PricedCart = ReturnType<typeof useCart>;
