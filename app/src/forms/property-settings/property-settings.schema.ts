import { z } from 'zod';

import { localizedDescriptionSchema } from '../localized-text.schema';

export const MAX_SLA_MINUTES = 240;

export const propertySettingsSchema = z.object({
  name: z.string().trim().min(1).max(80),
  photo: z.string().nullable(),
  phone: z
    .string()
    .trim()
    .max(40)
    .transform((phone) => phone || null),
  address: z.string().trim().max(300),
  slaMinutes: z.int().min(1).max(MAX_SLA_MINUTES),
  wifiName: z.string().trim().max(64),
  wifiPassword: z.string().trim().max(64),
  houseNotes: localizedDescriptionSchema,
});
