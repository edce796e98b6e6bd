import { TrainingModuleForm } from '@/forms/training-module/training-module.form';
import type { ScreenProps } from '@/navigation/types';

export function EditModuleScreen({ route, navigation }: ScreenProps<'EditModule'>) {
  return <TrainingModuleForm module={route.params.module} onSaved={navigation.goBack} />;
}
