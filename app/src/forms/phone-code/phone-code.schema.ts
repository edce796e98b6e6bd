import { z } from 'zod';

import { codeSchema, nameSchema } from '../account-fields.schema';

export const phoneCodeSchema = z.object({
  code: codeSchema,
  /** Null until the server asks for the name of a new user. */
  name: nameSchema.nullable(),
});
export type PhoneCodeValues = z.infer<typeof phoneCodeSchema>;
