import { z } from 'zod';

import { MANUAL_CHANNELS } from '@/constants/queue';
import { CATEGORIES, MAX_NOTE_LENGTH } from '@/constants/service-requests';
import { i18n } from '@/i18n';
import type { RequestLine } from '@/services/queries/service-requests';

const recipientSchema = z.object(
  { stayId: z.string().nullable(), room: z.string(), guestName: z.string() },
  { error: () => i18n.t('manualRequest:needsRoom') },
);

export const manualRequestSchema = z
  .object({
    recipient: recipientSchema.nullable().pipe(recipientSchema),
    channel: z.enum(MANUAL_CHANNELS),
    category: z.enum(CATEGORIES),
    items: z.array(z.custom<RequestLine>()),
    note: z.string().trim().max(MAX_NOTE_LENGTH),
    preferredAt: z.string().nullable(),
  })
  .refine(({ items, note }) => items.length > 0 || note !== '', {
    path: ['note'],
    error: () => i18n.t('manualRequest:needsContent'),
  });

export type ManualRequestValues = z.input<typeof manualRequestSchema>;
export type ManualRequestOutput = z.output<typeof manualRequestSchema>;
