import { z } from 'zod';

import { i18n } from '@/i18n';
import { getServerTime } from '@/services/clock';

export const MAX_TEXT_LENGTH = 300;

const futureSlotSchema = z
  .string()
  .nullable()
  .transform((slot) => slot ?? '')
  .refine((slot) => Date.parse(slot) > getServerTime(), {
    error: () => i18n.t('consultations:pastSlot'),
  });

export const consultationRequestSchema = z.object({
  topic: z.string().trim().min(1).max(MAX_TEXT_LENGTH),
  requestedSlot: futureSlotSchema,
});

export const consultationScheduleSchema = z.object({
  scheduledAt: futureSlotSchema,
  note: z.string().trim().max(MAX_TEXT_LENGTH),
});
