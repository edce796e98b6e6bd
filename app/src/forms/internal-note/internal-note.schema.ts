import { z } from 'zod';

export const internalNoteSchema = z.object({ internalNote: z.string().trim().max(1000) });

export type InternalNoteValues = z.infer<typeof internalNoteSchema>;
