import { z } from 'zod';

import { emailSchema, nameSchema, newPasswordSchema } from '../account-fields.schema';

export const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export type SignUpValues = z.infer<typeof signUpSchema>;
