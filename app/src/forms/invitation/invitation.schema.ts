import { z } from 'zod';

import { nameSchema, newPasswordSchema, passwordSchema } from '../account-fields.schema';

export const invitationCodeSchema = z.object({ code: z.string().trim().min(1).max(300) });

export const invitationSignInSchema = z.object({ password: passwordSchema });

export const invitationSignUpSchema = z.object({
  name: nameSchema,
  password: newPasswordSchema,
});

/** Returns the token in an invitation link, or null for any other text. */
export function parseInvitationLink(text: string): string | null {
  return /\/invitation\/([\w-]+)/.exec(text)?.[1] ?? null;
}
