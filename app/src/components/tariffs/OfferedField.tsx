import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchField } from '@/components/form/SwitchField';
import type { FieldProps } from '@/components/form/types';

/** Whether guests can book a tariff or a transfer zone. */
export function OfferedField<Values extends FieldValues, Output>(
  fieldProps: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation('tariffs');
  return (
    <SwitchField
      {...fieldProps}
      icon="visibility"
      label={t('fields.active')}
      hint={t('fields.activeHint')}
    />
  );
}
