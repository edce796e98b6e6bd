import { useWatch, type FieldValues } from 'react-hook-form';

import { Text } from '@/components/ui/Text';
import { formatPrice, parseRupiah } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text and shows how it is read. Pair it with `rupiahSchema`. */
export function RupiahField<Values extends FieldValues, Output>(
  fieldProps: TextFieldProps<Values, Output>,
) {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const amountIdr = parseRupiah(text);
  return (
    <TextField
      inputMode="decimal"
      icon="payments"
      labelAccessory={
        amountIdr !== null && (
          <Text variant="caption" color="$accent">
            {formatPrice(amountIdr)}
          </Text>
        )
      }
      {...fieldProps}
    />
  );
}
