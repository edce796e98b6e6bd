import { z } from 'zod';

import { phoneSchema } from '../account-fields.schema';

export const phoneNumberSchema = z.object({ phone: phoneSchema });
export type PhoneNumberValues = z.infer<typeof phoneNumberSchema>;
