import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocalizedTextField } from './LocalizedTextField';
import type { FieldProps } from './types';

/** An optional text in both languages. Pair it with `localizedDescriptionSchema`. */
export function DescriptionField<Values extends FieldValues, Output>(
  fieldProps: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  return <LocalizedTextField {...fieldProps} label={t('description')} multiline isOptional />;
}
