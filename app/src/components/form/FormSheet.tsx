import type { FieldValues } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

import { FormError } from './FormError';
import { useFormSubmit, type FormSubmitOptions } from './useFormSubmit';

interface FormSheetProps<Values extends FieldValues, Output>
  extends FormSubmitOptions<Values, Output>, Omit<SheetProps, 'footer'> {
  submitLabel: string;
  isDestructive?: boolean;
}

/** The caller holds `form`, so typed text is still there when the sheet opens again. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  isDestructive = false,
  ...sheetProps
}: FormSheetProps<Values, Output>) {
  const { submitForm, isSubmitting } = useFormSubmit({ form, onSubmit });
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    />
  );
}
