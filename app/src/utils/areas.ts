import { i18n } from '@/i18n';

const REGION_KEYS = new Map<string, 'north' | 'east' | 'south' | 'west' | 'central'>([
  ['North Bali', 'north'],
  ['East Bali', 'east'],
  ['South Bali', 'south'],
  ['West Bali', 'west'],
  ['Central Bali', 'central'],
]);

/** Translates the name of a region, such as "East Bali". A town has one name in both languages. */
export function formatArea(area: string): string {
  const regionKey = REGION_KEYS.get(area);
  return regionKey ? i18n.t(`explore:regions.${regionKey}`) : area;
}
