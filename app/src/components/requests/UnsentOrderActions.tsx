import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { showErrorToast } from '@/components/ui/Toast';
import { useWithdrawOrder, type UnsentOrder } from '@/hooks/requests/useUnsentOrders';
import { useCurrentStay, useIsStayActive } from '@/hooks/stays/useGuestStays';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { retryEntry } from '@/services/outbox/outbox';
import { copyOrderToCart, updateCart } from '@/stores/cart.store';

export function UnsentOrderActions({ order }: { order: UnsentOrder }) {
  const { t } = useTranslation(['requests', 'common']);
  const navigation = useAppNavigation();
  const { clientId, status, payload, photoFileName } = order;
  const { stayId, category, preferredAt } = payload;
  const stay = useCurrentStay();
  const isEditable = useIsStayActive(stay) && stay?.id === stayId && status === 'refused';
  const withdrawal = useWithdrawOrder(stayId);

  // The entry stays in the outbox until its replacement is sent, so leaving Review loses nothing.
  function editOrder() {
    copyOrderToCart({ stayId, category }, payload);
    updateCart({ stayId, category }, { preferredAt, replacedClientId: clientId });
    if (photoFileName) updateCart({ stayId, category }, { photoFileName });
    navigation.replace('ReviewOrder', { category });
  }

  const hasMainAction = isEditable || status === 'needsConfirmation';
  return (
    <ActionBar>
      <ConfirmButton
        label={t(hasMainAction ? 'common:actions.remove' : 'unsent.remove')}
        variant="dangerOutline"
        flex={hasMainAction ? undefined : 1}
        sheet={{
          title: t('unsent.removeTitle'),
          message: t('unsent.removeMessage'),
          confirmLabel: t('unsent.confirmRemoval'),
          cancelLabel: t('cancel.keep'),
          isDestructive: true,
        }}
        mutation={withdrawal}
        onConfirm={() => withdrawal.mutateAsync(clientId).catch(showErrorToast)}
      />
      {isEditable && <Button label={t('unsent.edit')} flex={1} onPress={editOrder} />}
      {status === 'needsConfirmation' && (
        <Button label={t('unsent.sendNow')} flex={1} onPress={() => retryEntry(clientId)} />
      )}
    </ActionBar>
  );
}
