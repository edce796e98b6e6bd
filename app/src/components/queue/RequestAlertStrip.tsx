import { useTranslation } from 'react-i18next';

import { AlertStrip } from '@/components/ui/AlertStrip';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { formatTime } from '@/utils/dates';
import { countMinutes, formatDuration } from '@/utils/durations';
import { isOverdue } from '@/utils/queue';
import { isPastPromisedAt } from '@/utils/service-requests';

/** The top edge of a request that is overdue or past its promised time; otherwise nothing. */
export function RequestAlertStrip({ request, now }: { request: ServiceRequest; now: number }) {
  const { t } = useTranslation('queue');
  if (isOverdue(request, now)) {
    const duration = formatDuration(countMinutes(request.createdAt, now));
    return <AlertStrip label={t('overdueFor', { duration })} trailingIcon="push-pin" />;
  }
  if (request.promisedAt && isPastPromisedAt(request, now)) {
    const label = t('lateBy', { time: formatTime(request.promisedAt) });
    return <AlertStrip tone="warning" icon="schedule" label={label} />;
  }
  return null;
}
