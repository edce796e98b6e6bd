import type { Schema } from '@/services/api/types';

/** The categories whose items can have dietary tags and a dish as their illustration. */
export const FOOD_CATEGORIES: readonly Schema<'ServiceCategory'>[] = ['room_service', 'food'];

export const DIETARY_TAGS = [
  'vegetarian',
  'vegan',
  'halal',
  'spicy',
  'nuts',
  'gluten',
  'shellfish',
] as const satisfies Schema<'DietaryTag'>[];

export const ITEM_ARTWORKS = [
  'dish-nasi-goreng',
  'dish-mie-goreng',
  'dish-sate-lilit',
  'dish-ayam-betutu',
  'dish-gado-gado',
  'dish-grilled-fish',
  'dish-club-sandwich',
  'dish-pizza',
  'dish-pancakes',
  'dish-smoothie-bowl',
  'dish-fruit-platter',
  'drink-coconut',
  'drink-coffee',
  'drink-juice',
] as const satisfies Schema<'ItemArtwork'>[];

export const ITEM_ICONS = [
  'dry-cleaning',
  'water-drop',
  'auto-awesome',
  'bed',
  'soap',
  'spa',
  'restaurant',
  'free-breakfast',
  'local-bar',
  'room-service',
  'cleaning-services',
  'local-laundry-service',
  'iron',
  'luggage',
  'crib',
  'beach-access',
  'pool',
  'pest-control',
  'ac-unit',
  'plumbing',
  'lightbulb',
  'power',
  'wifi',
  'handyman',
] as const satisfies Schema<'ItemIcon'>[];
