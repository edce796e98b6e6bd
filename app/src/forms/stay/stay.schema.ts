import { z } from 'zod';

import { i18n } from '@/i18n';

import { nameSchema } from '../account-fields.schema';

export const roomSchema = z.object({
  room: z.string().trim().min(1).max(30),
  roomName: z.string().trim().max(60),
});

export const staySchema = roomSchema
  .extend({ guestName: nameSchema, checkIn: z.iso.date(), checkOut: z.iso.date() })
  .refine(({ checkIn, checkOut }) => checkOut >= checkIn, {
    path: ['checkOut'],
    error: () => i18n.t('propertyStays:form.checkOutBeforeCheckIn'),
  });
export type StayValues = z.infer<typeof staySchema>;
