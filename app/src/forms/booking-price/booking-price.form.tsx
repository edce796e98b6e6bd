import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { RupiahField } from '@/components/form/RupiahField';
import type { Schema } from '@/services/api/types';

import { bookingPriceSchema } from './booking-price.schema';

interface BookingPriceFormProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (body: Schema<'BookingPriceInput'>) => Promise<unknown>;
}

export function BookingPriceForm(sheetProps: BookingPriceFormProps) {
  const { t } = useTranslation('bookingQueue');
  const form = useForm({
    resolver: zodResolver(bookingPriceSchema),
    defaultValues: { quoteIdr: '' },
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t('actions.quote')}
      subtitle={t('prompts.price')}
      submitLabel={t('actions.quote')}
    >
      <RupiahField control={form.control} name="quoteIdr" label={t('fields.price')} autoFocus />
    </FormSheet>
  );
}
