import { z } from 'zod';

import { i18n } from '@/i18n';
import { formatNumber, rupiahSchema } from '@/utils/money';

/** Typed text in, a whole number from 1 to `max` out. */
export function createCountSchema(max: number) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, { error: () => i18n.t('validation:wholeNumber') })
    .transform(Number)
    .pipe(z.number().min(1).max(max));
}

/** Blank text becomes null, and other text goes through `schema`. */
export function createOptionalSchema(schema: z.ZodType<number, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

export const optionalRupiahSchema = createOptionalSchema(rupiahSchema);

/** Returns the text that `optionalRupiahSchema` reads as `amountIdr`. */
export function formatOptionalAmount(amountIdr: number | null = null): string {
  return amountIdr === null ? '' : formatNumber(amountIdr);
}
