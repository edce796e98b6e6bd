import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { useCloseFollowUp } from '@/hooks/manage/useFollowUps';

import { closeFollowUpSchema, MAX_FOLLOW_UP_NOTE_LENGTH } from './close-follow-up.schema';

/** A button, and the sheet that it opens. */
export function CloseFollowUpForm({ ratingId, subtitle }: { ratingId: string; subtitle: string }) {
  const { t } = useTranslation(['manage', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const closing = useCloseFollowUp(ratingId);
  const form = useForm({ resolver: zodResolver(closeFollowUpSchema), defaultValues: { note: '' } });

  return (
    <>
      <Button label={t('followUps.close')} size="medium" flex={1} onPress={() => setIsOpen(true)} />
      <FormSheet
        form={form}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('followUps.close')}
        subtitle={subtitle}
        submitLabel={t('common:actions.save')}
        onSubmit={async (values) => {
          await closing.mutateAsync(values);
          setIsOpen(false);
        }}
      >
        <TextField
          control={form.control}
          name="note"
          label={t('followUps.note')}
          hint={t('followUps.noteHint')}
          characterLimit={MAX_FOLLOW_UP_NOTE_LENGTH}
          multiline
        />
      </FormSheet>
    </>
  );
}
