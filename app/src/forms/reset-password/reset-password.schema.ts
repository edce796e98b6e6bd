import { z } from 'zod';

import { codeSchema, newPasswordSchema } from '../account-fields.schema';

export const resetPasswordSchema = z.object({ code: codeSchema, password: newPasswordSchema });
export type ResetPasswordValues = z.infer<typeof resetPasswordSchema>;
