import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { LocalizedTextField } from '@/components/form/LocalizedTextField';
import { useCreateSavedReply } from '@/hooks/chat/useSavedReplies';

import { savedReplySchema } from './saved-reply.schema';

interface SavedReplyFormProps {
  propertyId: string | undefined;
  isOpen: boolean;
  onClose: () => void;
}

export function SavedReplyForm({ propertyId, isOpen, onClose }: SavedReplyFormProps) {
  const { t } = useTranslation(['chat', 'common']);
  const createSavedReply = useCreateSavedReply();
  const form = useForm({
    resolver: zodResolver(savedReplySchema),
    defaultValues: { text: { en: '', id: '' } },
  });

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t('savedReplies.add')}
      submitLabel={t('common:actions.save')}
      onSubmit={async ({ text }) => {
        await createSavedReply.mutateAsync({ propertyId, text });
        form.reset();
        onClose();
      }}
    >
      <LocalizedTextField
        multiline
        control={form.control}
        name="text"
        label={t('savedReplies.text')}
        hint={t('savedReplies.hint')}
      />
    </FormSheet>
  );
}
