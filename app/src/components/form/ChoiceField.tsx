import { XStack } from '@tamagui/stacks';
import { useController, type FieldValues } from 'react-hook-form';

import { Choice } from '@/components/ui/Choice';
import type { Option } from '@/components/ui/OptionSheet';

import { getFirstErrorMessage } from './errors';
import { Field } from './Field';
import type { FieldProps } from './types';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Options with a description are drawn as tiles of equal width. */
  options: readonly Option<unknown>[];
  /** The field's value is then an array. */
  isMultiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  isMultiple = false,
  ...layoutProps
}: ChoiceFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: unknown[] = isMultiple ? field.value : [field.value];

  function selectValue(value: unknown) {
    if (!isMultiple) field.onChange(value);
    else if (selectedValues.includes(value))
      field.onChange(selectedValues.filter((selected) => selected !== value));
    else field.onChange([...selectedValues, value]);
  }

  return (
    <Field {...layoutProps} errorMessage={getFirstErrorMessage(fieldState.error)}>
      <XStack
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={layoutProps.label}
        gap="$sm"
        flexWrap="wrap"
      >
        {options.map(({ value, ...option }) => (
          <Choice
            {...option}
            key={String(value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            flex={option.description === undefined ? undefined : 1}
            isSelected={selectedValues.includes(value)}
            onPress={() => selectValue(value)}
          />
        ))}
      </XStack>
    </Field>
  );
}
