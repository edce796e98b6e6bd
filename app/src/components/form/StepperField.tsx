import { useController, type FieldValues } from 'react-hook-form';

import { Stepper } from '@/components/ui/Stepper';

import { Field } from './Field';
import type { FieldProps } from './types';

interface StepperFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  min?: number;
  max: number;
  step?: number;
}

export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  step,
  ...layoutProps
}: StepperFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...layoutProps} errorMessage={fieldState.error?.message}>
      <Stepper
        size="large"
        label={layoutProps.label}
        value={field.value}
        onChange={field.onChange}
        min={min}
        max={max}
        step={step}
      />
    </Field>
  );
}
