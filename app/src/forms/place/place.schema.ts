import { z } from 'zod';

import { PLACE_CATEGORIES } from '@/constants/place-categories';
import type { Place } from '@/services/queries/places';
import { formatCoordinates } from '@/utils/geography';

import { nameSchema } from '../account-fields.schema';
import { coordinatesSchema } from '../coordinates.schema';
import { EMPTY_LOCALIZED_TEXT, localizedDescriptionSchema } from '../localized-text.schema';

export const placeSchema = z
  .object({
    name: nameSchema,
    category: z.enum(PLACE_CATEGORIES),
    area: nameSchema,
    location: coordinatesSchema,
    description: localizedDescriptionSchema,
    hours: localizedDescriptionSchema,
    etiquette: localizedDescriptionSchema,
    photoUrl: z.string().nullable(),
    artwork: z.string(),
    isVisible: z.boolean(),
  })
  .transform(({ isVisible, ...fields }) => ({ ...fields, isHidden: !isVisible }));

export function getPlaceDefaults(place?: Place): z.input<typeof placeSchema> {
  return {
    name: place?.name ?? '',
    category: place?.category ?? 'attraction',
    area: place?.area ?? '',
    location: place ? formatCoordinates(place.location) : '',
    description: place?.description ?? EMPTY_LOCALIZED_TEXT,
    hours: place?.hours ?? EMPTY_LOCALIZED_TEXT,
    etiquette: place?.etiquette ?? EMPTY_LOCALIZED_TEXT,
    photoUrl: place?.photo?.url ?? null,
    artwork: place?.artwork ?? 'scene-rice-terrace',
    isVisible: !place?.isHidden,
  };
}
