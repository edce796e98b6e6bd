import { z } from 'zod';

import { i18n } from '@/i18n';

export const MAX_ACTION_COUNT = 20;
export const MAX_ACTION_LENGTH = 200;

/** A blank score skips its criterion. */
const scoreSchema = z
  .string()
  .trim()
  .regex(/^(\d{1,2}|100)?$/, { error: () => i18n.t('compliance:audit.scoreRange') });

function parseScores(scores: Record<string, string>): Record<string, number> {
  const entries = Object.entries(scores).filter(([, text]) => text !== '');
  return Object.fromEntries(entries.map(([key, text]) => [key, Number(text)]));
}

export const auditSchema = z.object({
  clientId: z.string(),
  date: z.string().min(1),
  scores: z
    .record(z.string(), scoreSchema)
    .transform(parseScores)
    .refine((scores) => Object.keys(scores).length > 0, {
      error: () => i18n.t('compliance:audit.noScore'),
    }),
  actions: z
    .array(
      z.object({
        criterion: z.string().min(1, { error: () => i18n.t('validation:choose') }),
        text: z.string().trim().min(1).max(MAX_ACTION_LENGTH),
        dueDate: z.string().min(1),
      }),
    )
    .max(MAX_ACTION_COUNT),
});

export type AuditValues = z.input<typeof auditSchema>;
export type AuditOutput = z.output<typeof auditSchema>;
