import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CoordinatesField } from '@/components/form/CoordinatesField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/form/FormScreen';
import { RupiahField } from '@/components/form/RupiahField';
import { TextField } from '@/components/form/TextField';
import { OfferedField } from '@/components/tariffs/OfferedField';
import type { TransferZone } from '@/hooks/tariffs/useTariffs';
import type { Schema } from '@/services/api/types';

import { getTransferZoneDefaults, transferZoneSchema } from './transfer-zone.schema';

interface TransferZoneFormProps {
  zone?: TransferZone;
  onSubmit: (body: Schema<'TransferZoneInput'>) => Promise<void>;
}

export function TransferZoneForm({ zone, onSubmit }: TransferZoneFormProps) {
  const { t } = useTranslation(['tariffs', 'common']);
  const form = useForm({
    resolver: zodResolver(transferZoneSchema),
    defaultValues: getTransferZoneDefaults(zone),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(zone ? 'editZone' : 'newZone')}
      submitLabel={t('common:actions.save')}
      onSubmit={onSubmit}
    >
      <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <RupiahField control={control} name="carPriceIdr" label={t('fields.carPrice')} />
      <RupiahField
        control={control}
        name="vanPriceIdr"
        label={t('fields.vanPrice')}
        hint={t('fields.priceHint')}
      />
      <CoordinatesField
        control={control}
        name="location"
        label={t('fields.location')}
        hint={t('fields.locationHint')}
      />
      <TextField control={control} name="roadKm" label={t('fields.roadKm')} inputMode="numeric" />
      <FieldRow>
        <TextField
          control={control}
          name="minDurationMinutes"
          label={t('fields.minDuration')}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="maxDurationMinutes"
          label={t('fields.maxDuration')}
          inputMode="numeric"
        />
      </FieldRow>
      <OfferedField control={control} name="active" />
    </FormScreen>
  );
}
