import { z } from 'zod';

import { nameSchema, phoneSchema } from '@/forms/account-fields.schema';
import { i18n } from '@/i18n';

export const bookingConfirmationSchema = z.object({
  providerId: z.string().min(1, { error: () => i18n.t('validation:choose') }),
  contactName: nameSchema,
  contactPhone: phoneSchema,
  plate: z.string().trim().max(16),
});

export type BookingConfirmationValues = z.output<typeof bookingConfirmationSchema>;
