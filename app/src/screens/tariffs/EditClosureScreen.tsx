import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { ServiceClosureForm } from '@/forms/service-closure/service-closure.form';
import { useSaveServiceClosure } from '@/hooks/tariffs/useServiceClosures';
import type { ScreenProps } from '@/navigation/types';

export function EditClosureScreen({ route }: ScreenProps<'EditClosure'>) {
  const { closure } = route.params;
  const saving = useSaveServiceClosure(closure?.id);
  const returnAfterSave = useReturnAfterSave();
  return (
    <ServiceClosureForm
      closure={closure}
      onSubmit={async (values) => {
        await saving.mutateAsync(values);
        returnAfterSave();
      }}
    />
  );
}
