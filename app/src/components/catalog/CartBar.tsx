import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Count } from '@/components/ui/Count';
import type { PricedCart } from '@/hooks/catalog/useCart';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ServiceCategory } from '@/services/queries/catalog';
import { formatPrice } from '@/utils/money';

export function CartBar({ category, cart }: { category: ServiceCategory; cart: PricedCart }) {
  const { t } = useTranslation('catalog');
  const navigation = useAppNavigation();
  const openReview = () => navigation.navigate('ReviewOrder', { category });

  if (cart.itemCount === 0) {
    return (
      <ActionBar>
        <Button
          label={t(category === 'maintenance' ? 'describeFault' : 'describeRequest')}
          icon="edit"
          flex={1}
          onPress={openReview}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar
      title={formatPrice(cart.totalIdr)}
      caption={cart.totalIdr > 0 ? t('includesTax') : undefined}
    >
      <Button
        label={t('reviewOrder')}
        leading={<Count count={cart.itemCount} variant="onPrimary" />}
        onPress={openReview}
      />
    </ActionBar>
  );
}
