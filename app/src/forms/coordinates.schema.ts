import { z } from 'zod';

import { i18n } from '@/i18n';
import type { Coordinates } from '@/services/device/types';
import { isOnBali } from '@/utils/geography';
import { parseCoordinates } from '@/utils/parse-coordinates';

function convertToCoordinates(text: string, context: z.RefinementCtx): Coordinates {
  const coordinates = parseCoordinates(text);
  if (coordinates && isOnBali(coordinates)) return coordinates;
  context.addIssue(i18n.t(coordinates ? 'map:outsideBali' : 'map:invalidCoordinates'));
  return z.NEVER;
}

/** For a `CoordinatesField`: text in, a point on Bali out. */
export const coordinatesSchema = z.string().transform(convertToCoordinates);

/** Blank text becomes null. */
export const optionalCoordinatesSchema = z
  .string()
  .transform((text, context) => (text.trim() ? convertToCoordinates(text, context) : null));
