import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { DIETARY_TAGS, ITEM_ARTWORKS, ITEM_ICONS } from '@/constants/catalog';
import { CATEGORIES } from '@/constants/service-requests';
import { i18n } from '@/i18n';
import { rupiahSchema } from '@/utils/money';

import {
  createLocalizedSchema,
  localizedDescriptionSchema,
  localizedNameSchema,
} from '../localized-text.schema';

export const catalogItemSchema = z
  .object({
    name: localizedNameSchema,
    priceIdr: rupiahSchema,
    category: z.enum(CATEGORIES),
    description: localizedDescriptionSchema,
    section: createLocalizedSchema(40),
    dietaryTags: z.array(z.enum(DIETARY_TAGS)),
    photoUrl: z.string().nullable(),
    artwork: z.enum(ITEM_ARTWORKS).nullable(),
    icon: z.enum(ITEM_ICONS).nullable(),
    quickRequest: z.boolean(),
    isSoldOut: z.boolean(),
    hidden: z.boolean(),
  })
  .refine(({ quickRequest, priceIdr }) => !quickRequest || priceIdr === 0, {
    path: ['quickRequest'],
    error: () => i18n.t('catalogEditor:item.quickRequestNeedsFree'),
  });

export type CatalogItemValues = z.input<typeof catalogItemSchema>;
export type CatalogItemOutput = z.output<typeof catalogItemSchema>;
export type CatalogItemControl = Control<CatalogItemValues, unknown, CatalogItemOutput>;
