import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { TariffForm } from '@/forms/tariff/tariff.form';
import { useSaveTariff } from '@/hooks/tariffs/useTariffs';
import type { ScreenProps } from '@/navigation/types';

export function EditTariffScreen({ route }: ScreenProps<'EditTariff'>) {
  const { type, tariff } = route.params;
  const saving = useSaveTariff(tariff?.id);
  const returnAfterSave = useReturnAfterSave();
  return (
    <TariffForm
      type={type}
      tariff={tariff}
      onSubmit={async (values) => {
        await saving.mutateAsync({ ...values, type });
        returnAfterSave();
      }}
    />
  );
}
