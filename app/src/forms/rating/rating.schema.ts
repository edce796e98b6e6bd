import { z } from 'zod';

import { i18n } from '@/i18n';

export const MAX_COMMENT_LENGTH = 1000;
export const RATING_TAGS = ['speed', 'friendliness', 'quality'] as const;

export const ratingSchema = z.object({
  stars: z
    .number()
    .min(1, { error: () => i18n.t('requests:rating.needsStars') })
    .max(5),
  tags: z.array(z.enum(RATING_TAGS)),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
});

export type RatingValues = z.infer<typeof ratingSchema>;
