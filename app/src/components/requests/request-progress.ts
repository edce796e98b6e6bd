import type { TFunction } from 'i18next';

import type { UnsentOrder } from '@/hooks/requests/useUnsentOrders';
import type { RequestStatus, ServiceRequest } from '@/services/queries/service-requests';
import { formatZonedTime } from '@/utils/dates';
import { countMinutes, formatDuration } from '@/utils/durations';
import { isOpenRequest, isPastPromisedAt } from '@/utils/service-requests';

type Translate = TFunction<['requests', 'common']>;

/** What the guest is told about a request, on Home and on its own screen. */
export interface RequestProgress {
  headline: string;
  message: string;
  /** Set while the request is open and accepted. */
  promisedAt: string | null;
  isLate: boolean;
  /** The order goes nowhere until the guest sends, changes or removes it. */
  needsAction: boolean;
  filledSegments: number;
}

const FILLED_SEGMENTS: Record<RequestStatus, number> = {
  new: 1,
  accepted: 2,
  in_progress: 2.5,
  completed: 4,
  rejected: 0,
  cancelled: 0,
};

function getMessage(request: ServiceRequest, now: number, t: Translate): string {
  const { status, promisedAt, completedAt } = request;
  if (status === 'completed')
    return t('messages.completed', { time: formatZonedTime(completedAt ?? now) });
  if (status !== 'accepted' && status !== 'in_progress') return t(`messages.${status}`);
  if (isPastPromisedAt(request, now)) return t('messages.late');
  return t('messages.remaining', {
    duration: formatDuration(Math.max(1, countMinutes(now, promisedAt ?? now))),
  });
}

export function describeRequest(
  request: ServiceRequest,
  now: number,
  t: Translate,
): RequestProgress {
  const isPreparing = request.status === 'in_progress' && request.category === 'food';
  return {
    headline: t(isPreparing ? 'headlines.preparing' : `headlines.${request.status}`),
    message: getMessage(request, now, t),
    promisedAt: isOpenRequest(request) ? request.promisedAt : null,
    isLate: isPastPromisedAt(request, now),
    needsAction: false,
    filledSegments: FILLED_SEGMENTS[request.status],
  };
}

export function describeUnsentOrder(
  { status, refusal }: UnsentOrder,
  t: Translate,
): RequestProgress {
  // The server answers 404 for a stay that the guest was removed from.
  const reason = refusal?.code === 'not_found' ? t('unsent.stayUnavailable') : refusal?.message;
  const texts = {
    pending: { headline: t('common:sending'), message: t('unsent.pending') },
    needsConfirmation: { headline: t('unsent.staleTitle'), message: t('unsent.stale') },
    refused: { headline: t('common:notSent'), message: reason ?? '' },
  };
  return {
    ...texts[status],
    promisedAt: null,
    isLate: false,
    needsAction: status !== 'pending',
    filledSegments: status === 'pending' ? 0.5 : 0,
  };
}
