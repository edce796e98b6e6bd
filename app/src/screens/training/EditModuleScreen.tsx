import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { TrainingModuleForm } from '@/forms/training-module/training-module.form';
import type { ScreenProps } from '@/navigation/types';

export function EditModuleScreen({ route }: ScreenProps<'EditModule'>) {
  const returnAfterSave = useReturnAfterSave();
  return <TrainingModuleForm module={route.params.module} onSaved={returnAfterSave} />;
}
