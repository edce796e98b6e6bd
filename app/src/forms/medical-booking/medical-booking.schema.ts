import { z } from 'zod';

import { MAX_BOOKING_NOTE_LENGTH } from '@/constants/bookings';

export const medicalBookingSchema = z.object({
  note: z.string().trim().min(1).max(MAX_BOOKING_NOTE_LENGTH),
  partySize: z.number(),
  startAt: z.string().nullable(),
});

export type MedicalBookingValues = z.output<typeof medicalBookingSchema>;
