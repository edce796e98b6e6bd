import { useTranslation } from 'react-i18next';

import { RequestThumbnail } from '@/components/requests/RequestThumbnail';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Stepper } from '@/components/ui/Stepper';
import { MAX_QUANTITY } from '@/constants/service-requests';
import type { PricedCart } from '@/hooks/catalog/useCart';
import { localizeText } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { setCartQuantity, type CartId } from '@/stores/cart.store';
import { formatPrice } from '@/utils/money';

export function CartCard({ cartId, cart }: { cartId: CartId; cart: PricedCart }) {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const { category } = cartId;
  const soldOutNames = cart.soldOutItems.map((item) => localizeText(item.name)).join(', ');

  return (
    <>
      {soldOutNames !== '' && (
        <Banner icon="block" message={t('review.leftOut', { names: soldOutNames })} />
      )}
      {cart.hasUnlistedItems && <Banner icon="block" message={t('review.noLongerListed')} />}
      <ListGroup>
        {cart.lines.map((line) => (
          <ListRow
            key={line.itemId}
            leading={<RequestThumbnail category={category} item={line} />}
            title={localizeText(line.name)}
            subtitle={formatPrice(line.qty * line.priceIdr)}
            action={
              <Stepper
                label={localizeText(line.name)}
                value={line.qty}
                max={MAX_QUANTITY}
                onChange={(quantity) => setCartQuantity(cartId, line.itemId, quantity)}
              />
            }
          />
        ))}
        <ListRow
          icon="add"
          title={t(cart.lines.length > 0 ? 'review.addMore' : 'review.chooseItems')}
          onPress={() => navigation.popTo('Catalog', { category })}
        />
      </ListGroup>
    </>
  );
}
