import { useController, type FieldValues } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { FieldProps } from './types';

interface SwitchFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output>,
  'isOptional'
> {
  icon?: IconName;
  disabled?: boolean;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  disabled,
}: SwitchFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const errorMessage = fieldState.error?.message;
  return (
    <Card paddingTop="$none" paddingBottom={errorMessage ? '$lg' : '$none'} gap="$none">
      <SwitchRow
        title={label}
        subtitle={hint}
        icon={icon}
        disabled={disabled}
        value={field.value}
        onChange={field.onChange}
      />
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </Card>
  );
}
