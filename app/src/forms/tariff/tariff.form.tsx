import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DescriptionField } from '@/components/form/DescriptionField';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { RupiahField } from '@/components/form/RupiahField';
import { TextField } from '@/components/form/TextField';
import { OfferedField } from '@/components/tariffs/OfferedField';
import type { Tariff } from '@/hooks/tariffs/useTariffs';
import { isPricedPerDay } from '@/utils/bookings';

import { getTariffDefaults, tariffSchema, type TariffValues } from './tariff.schema';

interface TariffFormProps {
  type: Tariff['type'];
  tariff?: Tariff;
  onSubmit: (values: TariffValues) => Promise<void>;
}

export function TariffForm({ type, tariff, onSubmit }: TariffFormProps) {
  const { t } = useTranslation(['tariffs', 'travel', 'common']);
  const form = useForm({
    resolver: zodResolver(tariffSchema),
    defaultValues: getTariffDefaults(tariff),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(tariff ? 'editTariff' : 'newTariff')}
      subtitle={t(`travel:types.${type}`)}
      submitLabel={t('common:actions.save')}
      onSubmit={onSubmit}
    >
      <LocalizedTextField control={control} name="name" label={t('fields.name')} />
      <RupiahField
        control={control}
        name="priceIdr"
        label={t(isPricedPerDay(type) ? 'fields.dailyPrice' : 'fields.personPrice')}
        hint={t('fields.priceHint')}
      />
      <TextField
        control={control}
        name="capacity"
        label={t('fields.capacity')}
        inputMode="numeric"
        isOptional
      />
      <DescriptionField control={control} name="description" />
      <OfferedField control={control} name="active" />
    </FormScreen>
  );
}
