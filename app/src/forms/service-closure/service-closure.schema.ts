import { z } from 'zod';

import {
  EMPTY_LOCALIZED_TEXT,
  localizedDescriptionSchema,
  localizedNameSchema,
} from '@/forms/localized-text.schema';
import type { ServiceClosure } from '@/hooks/tariffs/useServiceClosures';

export const serviceClosureSchema = z.object({
  name: localizedNameSchema,
  description: localizedDescriptionSchema,
  startAt: z.string().min(1),
  endAt: z.string().min(1),
  active: z.boolean(),
});

export type ServiceClosureValues = z.output<typeof serviceClosureSchema>;

export function getServiceClosureDefaults(closure?: ServiceClosure): ServiceClosureValues {
  return {
    name: closure?.name ?? EMPTY_LOCALIZED_TEXT,
    description: closure?.description ?? EMPTY_LOCALIZED_TEXT,
    startAt: closure?.startAt ?? '',
    endAt: closure?.endAt ?? '',
    active: closure?.active ?? true,
  };
}
