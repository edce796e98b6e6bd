import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useRejectReasons } from '@/hooks/queue/useRequestWork';
import { useTransitionRequest } from '@/hooks/requests/useServiceRequest';
import { localizeText } from '@/i18n';

import { MAX_REASON_LENGTH, rejectRequestSchema } from './reject-request.schema';

interface RejectRequestFormProps {
  requestId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function RejectRequestForm({ requestId, isOpen, onClose }: RejectRequestFormProps) {
  const { t } = useTranslation('requestWork');
  const { data: reasons = [] } = useRejectReasons();
  const transition = useTransitionRequest(requestId);
  const form = useForm({
    resolver: zodResolver(rejectRequestSchema),
    defaultValues: { rejectPreset: null, rejectReason: '' },
  });

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t('reject.title')}
      subtitle={t('reject.subtitle')}
      submitLabel={t('reject.title')}
      isDestructive
      onSubmit={async (values) => {
        await transition.mutateAsync({ status: 'rejected', ...values });
        onClose();
      }}
    >
      <ChoiceField
        control={form.control}
        name="rejectPreset"
        label={t('reject.reason')}
        options={reasons.map(({ preset, text }) => ({ value: preset, label: localizeText(text) }))}
      />
      <TextField
        control={form.control}
        name="rejectReason"
        label={t('reject.message')}
        characterLimit={MAX_REASON_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
