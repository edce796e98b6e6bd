import { getErrorMessage } from '@/services/api/errors';

import { Banner } from './Banner';

/** Shows the message of a failed call, and nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}
