import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader, type StackHeaderProps } from '@/components/ui/StackHeader';
import { space } from '@/theme';

import { DiscardGuard } from './DiscardGuard';
import { FormError } from './FormError';
import { useFormSubmit, type FormSubmitOptions } from './useFormSubmit';

interface FormScreenProps<Values extends FieldValues, Output>
  extends FormSubmitOptions<Values, Output>, StackHeaderProps {
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** An amount beside the submit button. */
  summary?: { title: string; caption?: string };
  /** Set it when the input is stored elsewhere, so that leaving loses nothing. */
  isDraftSaved?: boolean;
  offlineMessage?: string;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  isSubmitDisabled,
  summary,
  isDraftSaved = false,
  offlineMessage,
  children,
  ...headerProps
}: FormScreenProps<Values, Output>) {
  const { submitForm, isSubmitting, isSubmittingRef } = useFormSubmit({ form, onSubmit });
  const { isDirty } = useFormState({ control: form.control });

  return (
    <Screen
      header={<StackHeader {...headerProps} />}
      offlineMessage={offlineMessage}
      footer={
        <ActionBar {...summary} notice={<FormError control={form.control} hasFieldSummary />}>
          <Button
            label={submitLabel}
            flex={summary ? undefined : 1}
            isLoading={isSubmitting}
            disabled={isSubmitDisabled}
            onPress={submitForm}
          />
        </ActionBar>
      }
    >
      <ScrollBody gap="lg" contentContainerStyle={{ paddingTop: space.md }}>
        {children}
      </ScrollBody>
      <DiscardGuard isDirty={isDirty && !isDraftSaved} isSubmittingRef={isSubmittingRef} />
    </Screen>
  );
}
