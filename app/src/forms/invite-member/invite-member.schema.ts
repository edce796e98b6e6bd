import { z } from 'zod';

import { emailSchema } from '../account-fields.schema';

export const inviteMemberSchema = z.object({
  email: emailSchema,
  role: z.enum(['staff', 'manager', 'agent']),
});

export type InviteMemberValues = z.output<typeof inviteMemberSchema>;
