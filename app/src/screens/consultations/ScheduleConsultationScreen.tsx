import { useReturnAfterSave } from '@/components/form/useReturnAfterSave';
import { ConsultationScheduleForm } from '@/forms/consultation/consultation-schedule.form';
import type { ScreenProps } from '@/navigation/types';

export function ScheduleConsultationScreen({ route }: ScreenProps<'ScheduleConsultation'>) {
  const returnAfterSave = useReturnAfterSave();
  return (
    <ConsultationScheduleForm
      consultation={route.params.consultation}
      onScheduled={returnAfterSave}
    />
  );
}
