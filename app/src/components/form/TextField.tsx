import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/utils/money';

import { Field } from './Field';
import type { FieldProps } from './types';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<InputProps, 'value' | 'onChangeText' | 'hasError' | 'ref'> {
  labelAccessory?: ReactNode;
  /** Shows a counter. The schema refuses longer text, so a long paste is not cut off. */
  characterLimit?: number;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  labelAccessory,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const text: string = value ?? '';
  const counter = characterLimit !== undefined && (
    <Text
      variant="caption"
      flexShrink={0}
      color={text.length > characterLimit ? '$danger' : '$textSecondary'}
    >
      {`${formatNumber(text.length)} / ${formatNumber(characterLimit)}`}
    </Text>
  );

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      errorMessage={fieldState.error?.message}
      labelAccessory={labelAccessory ?? counter}
    >
      <Input
        aria-label={label}
        {...inputProps}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
      />
    </Field>
  );
}
