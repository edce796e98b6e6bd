import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/services/api/errors';

/** Returns the message of a field's error, or of the first error nested in it. */
export function getFirstErrorMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(getFirstErrorMessage).find(Boolean);
}

/**
 * Puts each of the server's field errors on the form field of the same name. Whatever has no such
 * field becomes `errors.root.server`, so that no failure is silent.
 */
export function applyServerErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const fieldErrors = error instanceof ApiError ? Object.entries(error.fieldErrors) : [];
  if (fieldErrors.length === 0) form.setError('root.server', { message: getErrorMessage(error) });

  for (const [name, message] of fieldErrors) {
    const isFormField = get(form.getValues(), name) !== undefined;
    form.setError(isFormField ? (name as FieldPath<Values>) : 'root.server', { message });
  }
}
