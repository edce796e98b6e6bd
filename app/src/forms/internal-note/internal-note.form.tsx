import { XStack, YStack } from '@tamagui/stacks';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { FormError } from '@/components/form/FormError';
import { TextField } from '@/components/form/TextField';
import { useFormSubmit } from '@/components/form/useFormSubmit';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { useAddRequestNote } from '@/hooks/queue/useRequestWork';

import type { InternalNoteValues } from './internal-note.schema';

interface InternalNoteFormProps {
  requestId: string;
  /** The caller holds the form, because a status change also sends the typed note. */
  form: UseFormReturn<InternalNoteValues>;
}

export function InternalNoteForm({ requestId, form }: InternalNoteFormProps) {
  const { t } = useTranslation('requestWork');
  const addNote = useAddRequestNote(requestId);
  const hasText = useWatch({ control: form.control, name: 'internalNote' }).trim() !== '';
  const { submitForm, isSubmitting } = useFormSubmit({
    form,
    async onSubmit({ internalNote }) {
      await addNote.mutateAsync(internalNote);
      form.setValue('internalNote', '');
    },
  });

  return (
    <YStack gap="$sm">
      <TextField
        control={form.control}
        name="internalNote"
        label={t('internalNote')}
        labelAccessory={<IconLabel icon="lock" label={t('staffOnly')} />}
        placeholder={t('notePlaceholder')}
        multiline
      />
      <FormError control={form.control} />
      {hasText && (
        <XStack justifyContent="flex-end">
          <Button
            label={t('addNote')}
            variant="tonal"
            size="medium"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </XStack>
      )}
      <DiscardGuard isDirty={hasText} />
    </YStack>
  );
}
