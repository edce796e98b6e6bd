import { useRef, type RefObject } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useLanguageChange } from '@/hooks/useLanguageChange';

import { applyServerErrors } from './errors';

export interface FormSubmitOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Awaits the mutation. An error that it throws is put on the form, which keeps its input. */
  onSubmit: (values: Output) => unknown;
}

interface FormSubmit {
  submitForm: () => void;
  isSubmitting: boolean;
  /** True from the press onward, before React renders `isSubmitting`. */
  isSubmittingRef: RefObject<boolean>;
}

export function useFormSubmit<Values extends FieldValues, Output>({
  form,
  onSubmit,
}: FormSubmitOptions<Values, Output>): FormSubmit {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isSubmittingRef = useRef(false);

  // Validation writes its messages again. The server's cannot be translated, so they are cleared.
  useLanguageChange(() => {
    if (Object.keys(errors).length === 0) return;
    form.clearErrors();
    void form.trigger();
  });

  async function submitValues(values: Output) {
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      applyServerErrors(form, error);
    }
  }

  function submitForm() {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    void form
      .handleSubmit(submitValues)()
      .finally(() => {
        isSubmittingRef.current = false;
      });
  }

  return { submitForm, isSubmitting, isSubmittingRef };
}
