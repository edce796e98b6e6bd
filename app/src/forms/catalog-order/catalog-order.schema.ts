import { z } from 'zod';

export const catalogOrderSchema = z.object({ itemIds: z.array(z.string()) });
export type CatalogOrderValues = z.infer<typeof catalogOrderSchema>;
