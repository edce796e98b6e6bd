import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import type { StaySheetProps } from '@/components/property-stays/types';
import { formatDay, formatTime } from '@/utils/dates';
import { STANDARD_CHECKOUT_TIME } from '@/utils/property-stays';

import { checkoutTimeSchema, type CheckoutTimeValues } from './checkout-time.schema';

const LATE_TIMES = ['13:00', '14:00', '15:00', '16:00', '17:00', '18:00', '20:00', '22:00'];

interface CheckoutTimeFormProps extends StaySheetProps {
  onSubmit: (values: CheckoutTimeValues) => Promise<unknown>;
}

export function CheckoutTimeForm({ stay, ...sheetProps }: CheckoutTimeFormProps) {
  const { t } = useTranslation(['propertyStays', 'common']);
  const form = useForm({
    resolver: zodResolver(checkoutTimeSchema),
    values: { time: formatTime(stay.scheduledEndAt) },
  });
  const options = [
    {
      value: STANDARD_CHECKOUT_TIME,
      label: t('checkout.standard', { time: STANDARD_CHECKOUT_TIME }),
    },
    ...LATE_TIMES.map((time) => ({ value: time, label: time })),
  ];

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      title={t('checkout.title')}
      subtitle={t('common:room', { room: stay.room })}
      submitLabel={t('common:actions.save')}
    >
      <ChoiceField
        control={form.control}
        name="time"
        label={t('checkout.time', { day: formatDay(stay.checkOut) })}
        options={options}
      />
    </FormSheet>
  );
}
