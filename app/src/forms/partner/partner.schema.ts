import { z } from 'zod';

import { coordinatesSchema } from '../coordinates.schema';

export const partnerSchema = z.object({
  name: z.string().trim().min(1).max(80),
  type: z.enum(['hotel', 'villa', 'other']),
  area: z.string().trim().min(1).max(80),
  location: coordinatesSchema,
});

export type PartnerValues = z.output<typeof partnerSchema>;
