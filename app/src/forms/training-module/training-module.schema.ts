import { z } from 'zod';

import { i18n } from '@/i18n';

import { createLocalizedSchema, localizedNameSchema } from '../localized-text.schema';

export const MODULE_KINDS = ['guide', 'video'] as const;
export const MAX_DURATION_MINUTES = 120;
export const MAX_VIDEO_MEGABYTES = 200;

export const trainingModuleSchema = z.object({
  title: localizedNameSchema,
  kind: z.enum(MODULE_KINDS),
  criterion: z.string().min(1, { error: () => i18n.t('validation:choose') }),
  body: createLocalizedSchema(20_000),
  videoId: z.string().nullable(),
  durationMinutes: z.number().int().min(1).max(MAX_DURATION_MINUTES),
  published: z.boolean(),
});

export type TrainingModuleValues = z.infer<typeof trainingModuleSchema>;
