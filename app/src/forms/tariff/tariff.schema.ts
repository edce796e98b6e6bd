import { z } from 'zod';

import { MAX_PARTY_SIZE } from '@/constants/bookings';
import {
  EMPTY_LOCALIZED_TEXT,
  localizedDescriptionSchema,
  localizedNameSchema,
} from '@/forms/localized-text.schema';
import {
  createCountSchema,
  createOptionalSchema,
  formatOptionalAmount,
  optionalRupiahSchema,
} from '@/forms/number-fields.schema';
import type { Tariff } from '@/hooks/tariffs/useTariffs';

export const tariffSchema = z.object({
  name: localizedNameSchema,
  description: localizedDescriptionSchema,
  priceIdr: optionalRupiahSchema,
  capacity: createOptionalSchema(createCountSchema(MAX_PARTY_SIZE)),
  active: z.boolean(),
});

export type TariffValues = z.output<typeof tariffSchema>;

export function getTariffDefaults(tariff?: Tariff): z.input<typeof tariffSchema> {
  return {
    name: tariff?.name ?? EMPTY_LOCALIZED_TEXT,
    description: tariff?.description ?? EMPTY_LOCALIZED_TEXT,
    priceIdr: formatOptionalAmount(tariff?.priceIdr),
    capacity: String(tariff?.capacity ?? ''),
    active: tariff?.active ?? true,
  };
}
