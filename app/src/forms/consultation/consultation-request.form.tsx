import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useRequestConsultation } from '@/hooks/consultations/useConsultations';
import { useNow } from '@/hooks/useNow';

import { consultationRequestSchema, MAX_TEXT_LENGTH } from './consultation.schema';

interface ConsultationRequestFormProps {
  propertyId: string;
  onSent: () => void;
}

export function ConsultationRequestForm({ propertyId, onSent }: ConsultationRequestFormProps) {
  const { t } = useTranslation('consultations');
  const now = useNow();
  const [clientId] = useState(randomUUID);
  const request = useRequestConsultation(propertyId);
  const form = useForm({
    resolver: zodResolver(consultationRequestSchema),
    defaultValues: { topic: '', requestedSlot: null },
  });

  return (
    <FormScreen
      form={form}
      title={t('requestTitle')}
      subtitle={t('requestSubtitle')}
      submitLabel={t('sendRequest')}
      onSubmit={(values) => request.mutateAsync({ ...values, clientId }).then(onSent)}
    >
      <TextField
        control={form.control}
        name="topic"
        label={t('topic')}
        placeholder={t('topicPlaceholder')}
        characterLimit={MAX_TEXT_LENGTH}
        multiline
      />
      <DateTimeField
        control={form.control}
        name="requestedSlot"
        mode="datetime"
        label={t('slot')}
        minimumDate={new Date(now)}
      />
    </FormScreen>
  );
}
