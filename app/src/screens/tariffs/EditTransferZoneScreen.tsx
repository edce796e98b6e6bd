import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { TransferZoneForm } from '@/forms/transfer-zone/transfer-zone.form';
import { useSaveTransferZone } from '@/hooks/tariffs/useTariffs';
import type { ScreenProps } from '@/navigation/types';

export function EditTransferZoneScreen({ route }: ScreenProps<'EditTransferZone'>) {
  const { zone } = route.params;
  const saving = useSaveTransferZone(zone?.id);
  const returnAfterSave = useReturnAfterSave();
  return (
    <TransferZoneForm
      zone={zone}
      onSubmit={async (values) => {
        await saving.mutateAsync(values);
        returnAfterSave();
      }}
    />
  );
}
