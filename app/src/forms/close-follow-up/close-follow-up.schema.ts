import { z } from 'zod';

export const MAX_FOLLOW_UP_NOTE_LENGTH = 1000;

export const closeFollowUpSchema = z.object({
  note: z.string().trim().min(1).max(MAX_FOLLOW_UP_NOTE_LENGTH),
});
