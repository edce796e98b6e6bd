import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import {
  useTransitionConsultation,
  type Consultation,
} from '@/hooks/consultations/useConsultations';

import { consultationScheduleSchema, MAX_TEXT_LENGTH } from './consultation.schema';

interface ConsultationScheduleFormProps {
  consultation: Consultation;
  onScheduled: () => void;
}

export function ConsultationScheduleForm({
  consultation,
  onScheduled,
}: ConsultationScheduleFormProps) {
  const { t } = useTranslation('consultations');
  const transition = useTransitionConsultation(consultation.id);
  const form = useForm({
    resolver: zodResolver(consultationScheduleSchema),
    defaultValues: {
      scheduledAt: consultation.scheduledAt ?? consultation.requestedSlot,
      note: consultation.note,
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('schedule')}
      subtitle={consultation.propertyName}
      submitLabel={t('schedule')}
      onSubmit={(values) =>
        transition.mutateAsync({ ...values, status: 'scheduled' }).then(onScheduled)
      }
    >
      <Card>
        <Text variant="rowTitle">{consultation.topic}</Text>
      </Card>
      <DateTimeField
        control={form.control}
        name="scheduledAt"
        mode="datetime"
        label={t('scheduledTime')}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('note')}
        placeholder={t('notePlaceholder')}
        characterLimit={MAX_TEXT_LENGTH}
        isOptional
        multiline
      />
    </FormScreen>
  );
}
