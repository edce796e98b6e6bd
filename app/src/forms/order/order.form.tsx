import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CartCard } from '@/components/catalog/CartCard';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { PhotoField } from '@/components/form/PhotoField';
import { TextField } from '@/components/form/TextField';
import { StayStatusNotice } from '@/components/stays/StayStatusNotice';
import { CATEGORIES_WITH_OPTIONAL_ITEMS, MAX_NOTE_LENGTH } from '@/constants/service-requests';
import { useCart } from '@/hooks/catalog/useCart';
import { useUnsentOrder } from '@/hooks/requests/useUnsentOrders';
import { useIsStayActive } from '@/hooks/stays/useGuestStays';
import { useNow } from '@/hooks/useNow';
import { sendOrder } from '@/services/orders';
import { removeEntry } from '@/services/outbox/outbox';
import type { Catalog, ServiceCategory } from '@/services/queries/catalog';
import type { GuestStay } from '@/services/queries/stays';
import { clearCart, updateCart } from '@/stores/cart.store';
import { findServiceHours, isWithinHours } from '@/utils/catalog';
import { formatRupiah } from '@/utils/money';

import { createOrderSchema, type OrderValues } from './order.schema';

interface OrderFormProps {
  stay: GuestStay;
  catalog: Catalog;
  category: ServiceCategory;
  onQueued: (clientId: string) => void;
}

function getPreferredAt({ timing, preferredAt }: OrderValues): string | null {
  return timing === 'later' ? preferredAt : null;
}

export function OrderForm({ stay, catalog, category, onQueued }: OrderFormProps) {
  const { t } = useTranslation(['catalog', 'requests', 'common']);
  const now = useNow();
  const isStayActive = useIsStayActive(stay);
  const { id: stayId, scheduledEndAt } = stay;
  const cart = useCart({ stayId, category }, catalog.items);
  const replacedOrder = useUnsentOrder(cart.replacedClientId);
  const hours = findServiceHours(catalog, category);
  const hasItems = cart.lines.length > 0;
  const areItemsOptional = CATEGORIES_WITH_OPTIONAL_ITEMS.includes(category);

  const form = useForm<OrderValues>({
    resolver: zodResolver(createOrderSchema({ hasItems, hours, scheduledEndAt })),
    defaultValues: {
      timing: cart.preferredAt === null && isWithinHours(hours, now) ? 'now' : 'later',
      preferredAt: cart.preferredAt,
      note: cart.note,
      photoFileName: cart.photoFileName,
    },
  });
  const { control, subscribe } = form;
  const timing = useWatch({ control, name: 'timing' });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // The reset that follows a submit has no field name, and must not refill the cart.
          if (!name) return;
          const { note, photoFileName } = values;
          const preferredAt = getPreferredAt(values);
          updateCart({ stayId, category }, { note, photoFileName, preferredAt });
        },
      }),
    [subscribe, stayId, category],
  );

  async function submitOrder(values: OrderValues) {
    const order = {
      stayId,
      category,
      items: cart.lines,
      note: values.note,
      preferredAt: getPreferredAt(values),
    };
    const clientId = sendOrder(order, values.photoFileName);
    if (replacedOrder) await removeEntry(replacedOrder.clientId);
    onQueued(clientId);
    clearCart({ stayId, category });
  }

  return (
    <FormScreen
      form={form}
      onSubmit={submitOrder}
      title={t(areItemsOptional ? 'review.requestTitle' : 'review.title')}
      subtitle={`${t(`requests:categories.${category}`)} · ${t('common:room', { room: stay.room })}`}
      summary={
        cart.totalIdr > 0
          ? { title: formatRupiah(cart.totalIdr), caption: t('review.chargedToRoom') }
          : undefined
      }
      submitLabel={t('review.submit')}
      isSubmitDisabled={!isStayActive || (!hasItems && !areItemsOptional)}
      isDraftSaved
      offlineMessage={t('review.offline')}
    >
      <StayStatusNotice stay={stay} />
      <CartCard cartId={{ stayId, category }} cart={cart} />
      <TextField
        control={control}
        name="note"
        label={t('review.note')}
        placeholder={t(`review.notePlaceholders.${category}`)}
        isOptional={hasItems}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
      {areItemsOptional && (
        <PhotoField
          control={control}
          name="photoFileName"
          isPersisted
          label={t('review.photo')}
          isOptional
        />
      )}
      <ChoiceField
        control={control}
        name="timing"
        label={t('review.when')}
        options={[
          { value: 'now', label: t('review.now') },
          { value: 'later', label: t('review.later') },
        ]}
      />
      {timing === 'later' && (
        <DateTimeField
          control={control}
          name="preferredAt"
          mode="datetime"
          label={t('review.preferredTime')}
          hint={
            hours && t('review.outsideHours', { opensAt: hours.opensAt, closesAt: hours.closesAt })
          }
          minimumDate={new Date(now)}
          maximumDate={new Date(scheduledEndAt)}
        />
      )}
    </FormScreen>
  );
}
