import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** What every field takes. `Output` differs from `Values` when the schema transforms its input. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
}
