import { ConsultationScheduleForm } from '@/forms/consultation/consultation-schedule.form';
import type { ScreenProps } from '@/navigation/types';

export function ScheduleConsultationScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleConsultation'>) {
  return (
    <ConsultationScheduleForm
      consultation={route.params.consultation}
      onScheduled={() => navigation.goBack()}
    />
  );
}
