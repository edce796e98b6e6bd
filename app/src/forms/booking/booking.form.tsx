import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { IconLabel } from '@/components/ui/IconLabel';
import type { BookingPlan } from '@/services/queries/bookings';
import { hasAirport } from '@/utils/bookings';

import { bookingSchema, type BookingValues } from './booking.schema';
import { ProductFields } from './ProductFields';
import { TransferFields } from './TransferFields';
import { useLiveQuote } from './useLiveQuote';

interface BookingFormProps {
  defaultValues: BookingValues;
  /** Set when an agent changes a guest's booking. */
  guestName?: string;
  /** `shownQuoteIdr` is the price that was on screen, if any. */
  onSubmit: (plan: BookingPlan, shownQuoteIdr: number | null) => Promise<void>;
}

export function BookingForm({ defaultValues, guestName, onSubmit }: BookingFormProps) {
  const { t } = useTranslation('travel');
  const form = useForm({ resolver: zodResolver(bookingSchema), defaultValues });
  const values = useWatch({ control: form.control, compute: (current: BookingValues) => current });
  const { quoteIdr, summary, refusals } = useLiveQuote(values);

  const { type, pickup, dropOff } = values;
  const property = [defaultValues.pickup, defaultValues.dropOff].find(
    ({ kind }) => kind === 'property',
  );
  const isRide = type === 'transfer' && !hasAirport(pickup, dropOff);
  const isEditing = guestName !== undefined;
  const guestAction = quoteIdr === null ? 'requestQuote' : type;
  const FieldGroup = type === 'transfer' ? TransferFields : ProductFields;

  return (
    <FormScreen
      form={form}
      title={isRide ? t('privateRide') : t(`types.${type}`)}
      subtitle={guestName ?? t(`taglines.${type}`)}
      summary={summary}
      submitLabel={t(`submit.${isEditing ? 'requote' : guestAction}`)}
      isSubmitDisabled={Object.keys(refusals).length > 0}
      offlineMessage={t('offline')}
      onSubmit={(plan) => onSubmit(plan, quoteIdr ?? null)}
    >
      <FieldGroup form={form} values={values} refusals={refusals} property={property} />
      {!isEditing && <IconLabel icon="verified-user" label={t('freeCancellation')} />}
    </FormScreen>
  );
}
