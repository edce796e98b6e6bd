import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Also points to field errors, which a long form may have scrolled out of view. */
  hasFieldSummary?: boolean;
}

/** Shows the failure that belongs to no field. */
export function FormError<Values extends FieldValues, Output>({
  control,
  hasFieldSummary = false,
}: FormErrorProps<Values, Output>) {
  const { t } = useTranslation('ui');
  const { errors, isSubmitted } = useFormState({ control });
  const isSummaryShown = hasFieldSummary && isSubmitted && Object.keys(errors).length > 0;
  const message = errors.root?.server?.message ?? (isSummaryShown ? t('checkFields') : undefined);
  return message ? <Banner tone="danger" message={message} /> : null;
}
