import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { TransferZoneForm } from '@/forms/transfer-zone/transfer-zone.form';
import { useSaveTransferZone } from '@/hooks/tariffs/useTariffs';
import type { ScreenProps } from '@/navigation/types';

export function EditTransferZoneScreen({ navigation, route }: ScreenProps<'EditTransferZone'>) {
  const { t } = useTranslation();
  const { zone } = route.params;
  const mutation = useSaveTransferZone(zone?.id);
  return (
    <TransferZoneForm
      zone={zone}
      onSubmit={async (values) => {
        await mutation.mutateAsync(values);
        showToast({ message: t('saved') });
        navigation.goBack();
      }}
    />
  );
}
