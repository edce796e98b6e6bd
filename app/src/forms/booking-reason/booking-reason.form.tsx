import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import type { SheetProps } from '@/components/ui/Sheet';
import { MAX_BOOKING_NOTE_LENGTH } from '@/constants/bookings';

import { bookingReasonSchema } from './booking-reason.schema';

interface BookingReasonFormProps extends Omit<SheetProps, 'footer' | 'children'> {
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Asks an agent why a booking is cancelled or a transfer rejected. */
export function BookingReasonForm({ onSubmit, ...sheetProps }: BookingReasonFormProps) {
  const { t } = useTranslation('bookingQueue');
  const form = useForm({
    resolver: zodResolver(bookingReasonSchema),
    defaultValues: { reason: '' },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel={sheetProps.title}
      isDestructive
      onSubmit={({ reason }) => onSubmit(reason)}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('fields.reason')}
        characterLimit={MAX_BOOKING_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
