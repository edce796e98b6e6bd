import { z } from 'zod';

import { nameSchema } from '@/forms/account-fields.schema';
import { coordinatesSchema } from '@/forms/coordinates.schema';
import {
  createCountSchema,
  formatOptionalAmount,
  optionalRupiahSchema,
} from '@/forms/number-fields.schema';
import type { TransferZone } from '@/hooks/tariffs/useTariffs';
import { formatCoordinates } from '@/utils/geography';

const MAX_ROAD_KM = 300;
const MAX_DURATION_MINUTES = 720;

export const transferZoneSchema = z
  .object({
    name: nameSchema,
    location: coordinatesSchema,
    roadKm: createCountSchema(MAX_ROAD_KM),
    minDurationMinutes: createCountSchema(MAX_DURATION_MINUTES),
    maxDurationMinutes: createCountSchema(MAX_DURATION_MINUTES),
    carPriceIdr: optionalRupiahSchema,
    vanPriceIdr: optionalRupiahSchema,
    active: z.boolean(),
  })
  .transform(({ location, ...fields }) => ({ ...fields, ...location }));

export function getTransferZoneDefaults(zone?: TransferZone): z.input<typeof transferZoneSchema> {
  return {
    name: zone?.name ?? '',
    location: zone ? formatCoordinates(zone) : '',
    roadKm: String(zone?.roadKm ?? ''),
    minDurationMinutes: String(zone?.minDurationMinutes ?? ''),
    maxDurationMinutes: String(zone?.maxDurationMinutes ?? ''),
    carPriceIdr: formatOptionalAmount(zone?.carPriceIdr),
    vanPriceIdr: formatOptionalAmount(zone?.vanPriceIdr),
    active: zone?.active ?? true,
  };
}
