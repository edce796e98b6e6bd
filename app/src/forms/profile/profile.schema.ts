import { z } from 'zod';

import { nameSchema } from '../account-fields.schema';

export const profileSchema = z.object({ name: nameSchema, phone: z.string().trim() });
export type ProfileValues = z.infer<typeof profileSchema>;
