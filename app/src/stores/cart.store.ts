import type { ServiceCategory } from '@/services/queries/catalog';
import type { RequestLine } from '@/services/queries/service-requests';

import { useOutboxStore } from './outbox.store';
import { createPersistedStore } from './persisted-store';

export interface CartId {
  stayId: string;
  category: ServiceCategory;
}

export interface Cart {
  /** By item id. Names and prices always come from the current catalogue. */
  quantities: Record<string, number>;
  note: string;
  preferredAt: string | null;
  photoFileName: string | null;
  /** The unsent outbox entry that this cart replaces when it is sent. */
  replacedClientId: string | null;
}

interface CartState {
  carts: Record<string, Cart>;
}

const EMPTY_CART: Cart = {
  quantities: {},
  note: '',
  preferredAt: null,
  photoFileName: null,
  replacedClientId: null,
};

/** A cart of version 1 has no `photoFileName`: its photo is that of the entry that it replaces. */
function migrateCarts(storedState: unknown): CartState {
  const { carts } = storedState as { carts: Record<string, Omit<Cart, 'photoFileName'>> };
  const { entries } = useOutboxStore.getState();
  const cartEntries = Object.entries(carts).map(([cartKey, cart]) => {
    const replacedEntry = entries.find(({ clientId }) => clientId === cart.replacedClientId);
    return [cartKey, { ...cart, photoFileName: replacedEntry?.photoFileName ?? null }];
  });
  return { carts: Object.fromEntries(cartEntries) };
}

export const useCartStore = createPersistedStore<CartState>({
  name: 'cart',
  scope: 'user',
  version: 2,
  initialState: { carts: {} },
  migrate: migrateCarts,
});

function getCartKey({ stayId, category }: CartId): string {
  return `${stayId}:${category}`;
}

function getCart(cartId: CartId): Cart {
  return useCartStore.getState().carts[getCartKey(cartId)] ?? EMPTY_CART;
}

export function useStoredCart(cartId: CartId): Cart {
  return useCartStore(({ carts }) => carts[getCartKey(cartId)] ?? EMPTY_CART);
}

export function updateCart(cartId: CartId, changes: Partial<Cart>): void {
  const cart = { ...getCart(cartId), ...changes };
  useCartStore.setState(({ carts }) => ({ carts: { ...carts, [getCartKey(cartId)]: cart } }));
}

export function setCartQuantity(cartId: CartId, itemId: string, quantity: number): void {
  const { [itemId]: _previousQuantity, ...otherQuantities } = getCart(cartId).quantities;
  updateCart(cartId, {
    quantities: quantity > 0 ? { ...otherQuantities, [itemId]: quantity } : otherQuantities,
  });
}

/** Puts an earlier order in the cart. Other items and a typed note stay. */
export function copyOrderToCart(
  cartId: CartId,
  order: { items: RequestLine[]; note: string },
): void {
  const cart = getCart(cartId);
  const orderQuantities = Object.fromEntries(order.items.map(({ itemId, qty }) => [itemId, qty]));
  updateCart(cartId, {
    quantities: { ...cart.quantities, ...orderQuantities },
    note: cart.note || order.note,
  });
}

export function clearCart(cartId: CartId): void {
  const { [getCartKey(cartId)]: _clearedCart, ...carts } = useCartStore.getState().carts;
  useCartStore.setState({ carts });
}
