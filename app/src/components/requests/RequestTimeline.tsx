import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Timeline, type TimelineStep } from '@/components/ui/Timeline';
import { localizeText } from '@/i18n';
import type { ServiceRequest } from '@/services/queries/service-requests';
import { countDays, formatDate, formatTime } from '@/utils/dates';

function buildSteps(request: ServiceRequest, t: TFunction<'requests'>): TimelineStep[] {
  const { status, acceptedByName, rejectReason } = request;

  function buildStep(label: string, instant: string | null): TimelineStep {
    if (instant === null) return { label, state: 'upcoming' };
    const dayPrefix =
      countDays(request.createdAt, instant) > 0 ? `${formatDate(instant, 'd MMM')}, ` : '';
    return { label, state: 'done', time: dayPrefix + formatTime(instant) };
  }

  const startedStep = buildStep(t('statuses.in_progress'), request.startedAt);
  const steps: TimelineStep[] = [
    buildStep(t('timeline.sent'), request.createdAt),
    buildStep(
      acceptedByName ? t('timeline.acceptedBy', { name: acceptedByName }) : t('statuses.accepted'),
      request.acceptedAt,
    ),
    status === 'in_progress' ? { ...startedStep, state: 'current' } : startedStep,
    buildStep(t('statuses.completed'), request.completedAt),
  ];
  if (status !== 'rejected' && status !== 'cancelled') return steps;

  const description = rejectReason && localizeText(rejectReason);
  return [
    ...steps.filter(({ state }) => state === 'done'),
    { ...buildStep(t(`statuses.${status}`), request.closedAt), state: 'failed', description },
  ];
}

export function RequestTimeline({ request }: { request: ServiceRequest }) {
  const { t } = useTranslation('requests');
  return <Timeline steps={buildSteps(request, t)} />;
}
