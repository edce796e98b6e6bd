import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/utils/phone-numbers';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { PhotoField } from '@/components/form/PhotoField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { ServiceHoursLinks } from '@/components/manage/ServiceHoursLinks';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useSavePropertySettings, type PropertySettings } from '@/hooks/manage/usePropertySettings';

import { MAX_SLA_MINUTES, propertySettingsSchema } from './property-settings.schema';

const SLA_STEP_MINUTES = 5;

interface PropertySettingsFormProps {
  propertyId: string;
  settings: PropertySettings;
}

export function PropertySettingsForm({ propertyId, settings }: PropertySettingsFormProps) {
  const { t } = useTranslation(['propertySettings', 'common']);
  const saving = useSavePropertySettings(propertyId, settings);
  const returnAfterSave = useReturnAfterSave();
  const form = useForm({
    resolver: zodResolver(propertySettingsSchema),
    // Cached settings can be older than a colleague's edit, so untouched fields follow the refetch.
    values: {
      ...settings,
      phone: formatPhoneNumber(settings.phone ?? ''),
      photo: settings.photo?.url ?? null,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t('title')}
      subtitle={settings.name}
      submitLabel={t('common:actions.save')}
      onSubmit={async (values) => {
        await saving.mutateAsync(values);
        returnAfterSave();
      }}
    >
      <TextField control={control} name="name" label={t('name')} autoCapitalize="words" />
      <PhotoField control={control} name="photo" label={t('photo')} isOptional />
      <TextField
        control={control}
        name="phone"
        label={t('phone')}
        icon="call"
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <TextField
        control={control}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        autoComplete="street-address"
        multiline
      />

      <SectionHeader title={t('service')} />
      <StepperField
        control={control}
        name="slaMinutes"
        label={t('slaMinutes')}
        hint={t('slaMinutesHint')}
        min={SLA_STEP_MINUTES}
        max={MAX_SLA_MINUTES}
        step={SLA_STEP_MINUTES}
      />
      <ServiceHoursLinks propertyId={propertyId} />

      <SectionHeader title={t('guide')} caption={t('guideCaption')} />
      <TextField
        control={control}
        name="wifiName"
        label={t('wifiName')}
        icon="wifi"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="wifiPassword"
        label={t('wifiPassword')}
        icon="key"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <LocalizedTextField
        control={control}
        name="houseNotes"
        label={t('houseNotes')}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
