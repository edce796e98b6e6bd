import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { PROVIDER_KINDS } from '@/constants/providers';
import { useSaveProvider, type Provider } from '@/hooks/providers/useProviders';

import { providerSchema } from './provider.schema';

const EMPTY_VALUES = {
  name: '',
  phone: '',
  address: '',
  description: { en: '', id: '' },
  certified: false,
};

interface ProviderFormProps {
  provider: Provider | undefined;
  defaultKind: Provider['kind'];
  onSaved: (provider: Provider) => void;
}

export function ProviderForm({ provider, defaultKind, onSaved }: ProviderFormProps) {
  const { t } = useTranslation(['providers', 'common']);
  const saveProvider = useSaveProvider(provider?.id);
  const form = useForm({
    resolver: zodResolver(providerSchema),
    defaultValues: provider ?? { ...EMPTY_VALUES, kind: defaultKind },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(provider ? 'edit' : 'add')}
      submitLabel={t('common:actions.save')}
      onSubmit={async (values) => onSaved(await saveProvider.mutateAsync(values))}
    >
      <ChoiceField
        control={control}
        name="kind"
        label={t('fields.kind')}
        options={PROVIDER_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
      />
      <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <TextField
        control={control}
        name="phone"
        label={t('fields.phone')}
        hint={provider?.verifiedAt ? t('fields.phoneHint') : undefined}
        keyboardType="phone-pad"
      />
      <TextField control={control} name="address" label={t('fields.address')} isOptional />
      <LocalizedTextField
        control={control}
        name="description"
        label={t('fields.description')}
        hint={t('fields.descriptionHint')}
        isOptional
      />
      <SwitchField
        control={control}
        name="certified"
        icon="workspace-premium"
        label={t('fields.certified')}
        hint={t('fields.certifiedHint')}
      />
    </FormScreen>
  );
}
