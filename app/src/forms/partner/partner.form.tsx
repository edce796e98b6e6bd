import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { CoordinatesField } from '@/components/form/CoordinatesField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import type { Partner } from '@/hooks/partners/usePartners';
import { formatCoordinates } from '@/utils/geography';

import { partnerSchema, type PartnerValues } from './partner.schema';

interface PartnerFormProps {
  partner?: Partner;
  onSubmit: (values: PartnerValues) => Promise<void>;
}

export function PartnerForm({ partner, onSubmit }: PartnerFormProps) {
  const { t } = useTranslation(['partners', 'common']);
  const form = useForm({
    resolver: zodResolver(partnerSchema),
    defaultValues: {
      name: partner?.name ?? '',
      type: partner?.type ?? 'hotel',
      area: partner?.area ?? '',
      location: partner ? formatCoordinates(partner.location) : '',
    },
  });

  return (
    <FormScreen
      form={form}
      title={partner ? t('form.editTitle') : t('add')}
      submitLabel={t('common:actions.save')}
      onSubmit={onSubmit}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('area')}
      />
      <ChoiceField
        control={form.control}
        name="type"
        label={t('form.type')}
        options={partnerSchema.shape.type.options.map((value) => ({
          value,
          label: t(`types.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="area"
        label={t('form.area')}
        hint={t('form.areaHint')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CoordinatesField control={form.control} name="location" label={t('form.location')} />
    </FormScreen>
  );
}
