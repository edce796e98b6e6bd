import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { OptionSheet, type Option } from '@/components/ui/OptionSheet';

import { Field } from './Field';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './types';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
  placeholder?: string;
}

/** For more options than a `ChoiceField` can show. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  placeholder,
  ...layoutProps
}: SelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  return (
    <Field {...layoutProps} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={layoutProps.label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<unknown>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={layoutProps.label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
      />
    </Field>
  );
}
