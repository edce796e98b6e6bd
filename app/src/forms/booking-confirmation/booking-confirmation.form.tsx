import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { PROVIDER_KINDS_BY_BOOKING_TYPE } from '@/constants/bookings';
import type { Booking } from '@/services/queries/bookings';

import {
  bookingConfirmationSchema,
  type BookingConfirmationValues,
} from './booking-confirmation.schema';
import { ProviderChoice } from './ProviderChoice';

interface BookingConfirmationFormProps {
  booking: Booking;
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (values: BookingConfirmationValues) => Promise<unknown>;
}

export function BookingConfirmationForm({ booking, ...sheetProps }: BookingConfirmationFormProps) {
  const { t } = useTranslation(['bookingQueue', 'bookings']);
  const { provider } = booking;
  const kind = PROVIDER_KINDS_BY_BOOKING_TYPE[booking.type];
  const form = useForm({
    resolver: zodResolver(bookingConfirmationSchema),
    defaultValues: {
      providerId: provider?.id ?? '',
      contactName: provider?.contactName ?? '',
      contactPhone: provider?.contactPhone ?? '',
      plate: provider?.plate ?? '',
    },
  });
  const { control } = form;

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t('actions.confirm')}
      subtitle={t('prompts.confirm')}
      submitLabel={t('actions.confirm')}
    >
      <ProviderChoice form={form} kind={kind} />
      <TextField
        control={control}
        name="contactName"
        label={t('fields.contactName')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="contactPhone"
        label={t('fields.contactPhone')}
        inputMode="tel"
      />
      {kind === 'transport' && (
        <TextField
          control={control}
          name="plate"
          label={t('bookings:provider.plate')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </FormSheet>
  );
}
