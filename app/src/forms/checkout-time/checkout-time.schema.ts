import { z } from 'zod';

export const checkoutTimeSchema = z.object({ time: z.iso.time() });
export type CheckoutTimeValues = z.infer<typeof checkoutTimeSchema>;
