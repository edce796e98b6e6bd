import { z } from 'zod';

import { PROVIDER_KINDS } from '@/constants/providers';

import { nameSchema, phoneSchema } from '../account-fields.schema';
import { localizedDescriptionSchema } from '../localized-text.schema';

const MAX_ADDRESS_LENGTH = 300;

export const providerSchema = z.object({
  kind: z.enum(PROVIDER_KINDS),
  name: nameSchema,
  phone: phoneSchema,
  address: z.string().trim().max(MAX_ADDRESS_LENGTH),
  description: localizedDescriptionSchema,
  certified: z.boolean(),
});
