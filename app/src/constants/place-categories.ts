import type { IconName } from '@/components/ui/Icon';
import type { Schema } from '@/services/api/types';

export type PlaceCategory = Schema<'PlaceCategory'>;

export const PLACE_CATEGORY_ICONS: Record<PlaceCategory, IconName> = {
  attraction: 'landscape',
  beach: 'beach-access',
  cultural_site: 'temple-hindu',
  souvenir_shop: 'shopping-bag',
  eatery: 'restaurant',
};

export const PLACE_CATEGORIES = Object.keys(PLACE_CATEGORY_ICONS) as PlaceCategory[];
