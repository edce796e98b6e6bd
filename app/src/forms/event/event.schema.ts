import { z } from 'zod';

import { i18n } from '@/i18n';
import type { CalendarEvent } from '@/services/queries/events';
import { addPlainDays, formatTime, toInstant, toPlainDate } from '@/utils/dates';
import { getLastDate, isAllDay } from '@/utils/events';
import { formatCoordinates } from '@/utils/geography';

import { optionalCoordinatesSchema } from '../coordinates.schema';
import {
  EMPTY_LOCALIZED_TEXT,
  localizedDescriptionSchema,
  localizedNameSchema,
} from '../localized-text.schema';

export const RECURRENCES = ['none', 'daily', 'pawukon'] as const;

// The dates carry the API's field names, so that its refusals appear beside them.
const scheduleSchema = z.object({
  isAllDay: z.boolean(),
  startAt: z.string(),
  startTime: z.string(),
  endAt: z.string(),
  endTime: z.string(),
});

type Schedule = z.infer<typeof scheduleSchema>;

function getInterval({ isAllDay: isWholeDay, startAt, startTime, endAt, endTime }: Schedule) {
  const start = isWholeDay ? toInstant(startAt) : toInstant(startAt, startTime);
  const end = isWholeDay ? toInstant(addPlainDays(endAt, 1)) : toInstant(endAt, endTime);
  return { startAt: start.toISOString(), endAt: end.toISOString() };
}

function endsAfterStart(schedule: Schedule): boolean {
  const { startAt, endAt } = getInterval(schedule);
  return endAt > startAt;
}

export const eventSchema = scheduleSchema
  .extend({
    title: localizedNameSchema,
    description: localizedDescriptionSchema,
    recurrence: z.enum(RECURRENCES),
    locationName: localizedNameSchema,
    location: optionalCoordinatesSchema,
    dress: localizedDescriptionSchema,
    behaviour: localizedDescriptionSchema,
    photography: localizedDescriptionSchema,
    photoUrl: z.string().nullable(),
    artwork: z.string(),
    isVisible: z.boolean(),
  })
  .refine(endsAfterStart, {
    path: ['endAt'],
    error: () => i18n.t('content:endBeforeStart'),
    // Also when other fields have errors, so that all of them show at once.
    when: () => true,
  })
  .transform(({ isAllDay: isWholeDay, startTime, endTime, isVisible, ...fields }) => ({
    ...fields,
    ...getInterval({ ...fields, isAllDay: isWholeDay, startTime, endTime }),
    isHidden: !isVisible,
  }));

function getScheduleDefaults(event: CalendarEvent | undefined, today: string): Schedule {
  if (event && !isAllDay(event)) {
    return {
      isAllDay: false,
      startAt: toPlainDate(event.startAt),
      startTime: formatTime(event.startAt),
      endAt: toPlainDate(event.endAt),
      endTime: formatTime(event.endAt),
    };
  }
  return {
    isAllDay: true,
    startAt: event ? toPlainDate(event.startAt) : today,
    startTime: '09:00',
    endAt: event ? getLastDate(event) : today,
    endTime: '17:00',
  };
}

export function getEventDefaults(
  event: CalendarEvent | undefined,
  today: string,
): z.input<typeof eventSchema> {
  return {
    ...getScheduleDefaults(event, today),
    title: event?.title ?? EMPTY_LOCALIZED_TEXT,
    description: event?.description ?? EMPTY_LOCALIZED_TEXT,
    recurrence: event?.recurrence ?? 'none',
    locationName: event?.locationName ?? EMPTY_LOCALIZED_TEXT,
    location: event?.location ? formatCoordinates(event.location) : '',
    dress: event?.dress ?? EMPTY_LOCALIZED_TEXT,
    behaviour: event?.behaviour ?? EMPTY_LOCALIZED_TEXT,
    photography: event?.photography ?? EMPTY_LOCALIZED_TEXT,
    photoUrl: event?.photo?.url ?? null,
    artwork: event?.artwork ?? 'scene-ceremony',
    isVisible: !event?.isHidden,
  };
}
