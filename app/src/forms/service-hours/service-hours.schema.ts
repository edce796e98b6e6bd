import { z } from 'zod';

import { i18n } from '@/i18n';

export const serviceHoursSchema = z
  .object({ isLimited: z.boolean(), opensAt: z.iso.time(), closesAt: z.iso.time() })
  .refine(({ isLimited, opensAt, closesAt }) => !isLimited || opensAt !== closesAt, {
    path: ['closesAt'],
    error: () => i18n.t('catalogEditor:hours.sameTime'),
  })
  .transform(({ isLimited, ...hours }) => (isLimited ? hours : null));
export type ServiceHoursValues = z.output<typeof serviceHoursSchema>;
