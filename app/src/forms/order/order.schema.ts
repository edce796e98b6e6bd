import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/service-requests';
import { i18n } from '@/i18n';
import { getServerTime } from '@/services/clock';
import type { ServiceHours } from '@/services/queries/catalog';
import { isWithinHours } from '@/utils/catalog';
import { formatDateTime } from '@/utils/dates';

export interface OrderConstraints {
  hasItems: boolean;
  hours: ServiceHours | undefined;
  scheduledEndAt: string;
}

const orderFieldsSchema = z.object({
  timing: z.enum(['now', 'later']),
  preferredAt: z.string().nullable(),
  note: z.string().trim().max(MAX_NOTE_LENGTH),
  photoFileName: z.string().nullable(),
});

export type OrderValues = z.infer<typeof orderFieldsSchema>;

function findTimeError(
  { timing, preferredAt }: OrderValues,
  { hours, scheduledEndAt }: OrderConstraints,
): string | null {
  const now = getServerTime();
  if (timing === 'later' && preferredAt === null) return i18n.t('catalog:review.needsTime');

  const dueTime = timing === 'later' && preferredAt !== null ? Date.parse(preferredAt) : now;
  if (dueTime < now) return i18n.t('catalog:review.timeInPast');
  if (dueTime >= Date.parse(scheduledEndAt)) {
    return i18n.t('catalog:review.timeAfterCheckout', { time: formatDateTime(scheduledEndAt) });
  }
  if (hours && !isWithinHours(hours, dueTime)) {
    return i18n.t('catalog:review.outsideHours', {
      opensAt: hours.opensAt,
      closesAt: hours.closesAt,
    });
  }
  return null;
}

/** The order may wait in the outbox, so what the server would refuse is caught at its field first. */
export function createOrderSchema(constraints: OrderConstraints) {
  return orderFieldsSchema.superRefine((values, context) => {
    const timeError = findTimeError(values, constraints);
    if (timeError !== null) {
      context.addIssue({
        code: 'custom',
        path: [values.timing === 'later' ? 'preferredAt' : 'timing'],
        message: timeError,
      });
    }
    if (!constraints.hasItems && values.note === '' && values.photoFileName === null) {
      context.addIssue({
        code: 'custom',
        path: ['note'],
        message: i18n.t('catalog:review.needsDescription'),
      });
    }
  });
}
