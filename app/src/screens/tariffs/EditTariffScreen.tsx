import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { TariffForm } from '@/forms/tariff/tariff.form';
import { useSaveTariff } from '@/hooks/tariffs/useTariffs';
import type { ScreenProps } from '@/navigation/types';

export function EditTariffScreen({ navigation, route }: ScreenProps<'EditTariff'>) {
  const { t } = useTranslation();
  const { type, tariff } = route.params;
  const mutation = useSaveTariff(tariff?.id);
  return (
    <TariffForm
      type={type}
      tariff={tariff}
      onSubmit={async (values) => {
        await mutation.mutateAsync({ ...values, type });
        showToast({ message: t('saved') });
        navigation.goBack();
      }}
    />
  );
}
