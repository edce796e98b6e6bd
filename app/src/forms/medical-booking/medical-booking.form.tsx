import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { MAX_BOOKING_NOTE_LENGTH, MAX_PARTY_SIZE } from '@/constants/bookings';

import { medicalBookingSchema, type MedicalBookingValues } from './medical-booking.schema';

interface MedicalBookingFormProps {
  onSubmit: (values: MedicalBookingValues) => Promise<void>;
}

export function MedicalBookingForm({ onSubmit }: MedicalBookingFormProps) {
  const { t } = useTranslation('bookingQueue');
  const form = useForm({
    resolver: zodResolver(medicalBookingSchema),
    defaultValues: { note: '', partySize: 1, startAt: null },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t('medical.action')}
      submitLabel={t('medical.submit')}
      onSubmit={onSubmit}
    >
      <Banner tone="info" icon="lock" message={t('medical.subtitle')} />
      <TextField
        control={control}
        name="note"
        label={t('medical.note')}
        characterLimit={MAX_BOOKING_NOTE_LENGTH}
        multiline
      />
      <DateTimeField
        control={control}
        name="startAt"
        mode="datetime"
        label={t('medical.startAt')}
        placeholder={t('medical.now')}
        isOptional
      />
      <StepperField
        control={control}
        name="partySize"
        label={t('medical.partySize')}
        min={1}
        max={MAX_PARTY_SIZE}
      />
    </FormScreen>
  );
}
