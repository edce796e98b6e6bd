import { z } from 'zod';

import { MAX_BOOKING_NOTE_LENGTH } from '@/constants/bookings';

export const bookingReasonSchema = z.object({
  reason: z.string().trim().min(1).max(MAX_BOOKING_NOTE_LENGTH),
});
