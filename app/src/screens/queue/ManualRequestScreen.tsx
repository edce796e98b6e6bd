import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { ManualRequestForm } from '@/forms/manual-request/manual-request.form';
import type {
  ManualRequestOutput,
  ManualRequestValues,
} from '@/forms/manual-request/manual-request.schema';
import { useMembership } from '@/hooks/account/useWorkspace';
import { useRecipients, useUnsentManualOrders } from '@/hooks/queue/useManualOrders';
import { useDevice } from '@/hooks/useDevice';
import type { ScreenProps } from '@/navigation/types';
import { createManualRequestCommand } from '@/services/outbox/commands/create-manual-request';
import { enqueueCommand, retryEntry } from '@/services/outbox/outbox';

export function ManualRequestScreen({ navigation, route }: ScreenProps<'ManualRequest'>) {
  const { t } = useTranslation('manualRequest');
  const { stayId, note = '', unsentClientId } = route.params ?? {};
  const { haptics } = useDevice();
  const { propertyId } = useMembership();
  const { data: recipients } = useRecipients(propertyId);
  const unsentEntries = useUnsentManualOrders(propertyId);
  const [unsentEntry] = useState(unsentEntries.find(({ clientId }) => clientId === unsentClientId));

  const initialValues: ManualRequestValues = unsentEntry?.payload ?? {
    recipient: recipients?.find((recipient) => recipient.stayId === stayId) ?? null,
    channel: 'phone',
    category: 'room_service',
    items: [],
    note,
    preferredAt: null,
  };

  async function submitOrder(values: ManualRequestOutput) {
    const order = { ...values, propertyId };
    if (unsentEntry) retryEntry(unsentEntry.clientId, order);
    else enqueueCommand(createManualRequestCommand, order);
    haptics.triggerHaptic('success');
    showToast({ message: t('logged', { room: order.recipient.room }) });
    // The queue shows the request, or the reason if the server refuses it.
    navigation.popTo('Tabs', { screen: 'Queue' });
  }

  return <ManualRequestForm initialValues={initialValues} onSubmit={submitOrder} />;
}
