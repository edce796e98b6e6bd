import { i18n, LANGUAGES } from '@/i18n';
import type {
  Catalog,
  CatalogItem,
  ServiceCategory,
  ServiceHours,
} from '@/services/queries/catalog';
import type { RequestLine } from '@/services/queries/service-requests';

import { formatTime, type DateInput } from './dates';
import { filterBySearch } from './search';

const ALLERGENS = ['nuts', 'gluten', 'shellfish'] as const;

export function buildRequestLine(item: CatalogItem, qty: number): RequestLine {
  const { id: itemId, priceIdr, name, photo, artwork, icon } = item;
  return { itemId, qty, priceIdr, name, photo, artwork, icon };
}

/** "Spicy · Contains nuts, shellfish". */
export function formatDietaryTags(tags: CatalogItem['dietaryTags']): string {
  const allergens = ALLERGENS.filter((allergen) => tags.includes(allergen));
  const labels = tags
    .filter((tag) => !allergens.some((allergen) => allergen === tag))
    .map((tag): string => i18n.t(`catalog:dietaryTags.${tag}`));
  const names = allergens.map((allergen) => i18n.t(`catalog:allergens.${allergen}`)).join(', ');
  if (names) labels.push(i18n.t('catalog:contains', { names }));
  return labels.join(' · ');
}

export function findServiceHours(
  catalog: Catalog | undefined,
  category: ServiceCategory,
): ServiceHours | undefined {
  return catalog?.serviceHours.find((hours) => hours.category === category);
}

/** A category without hours is always open. A `closesAt` before `opensAt` is on the next day. */
export function isWithinHours(hours: ServiceHours | undefined, instant: DateInput): boolean {
  if (!hours) return true;
  const time = formatTime(instant);
  const { opensAt, closesAt } = hours;
  return opensAt < closesAt
    ? opensAt <= time && time < closesAt
    : opensAt <= time || time < closesAt;
}

/** Searches the name, description and section, in both languages. */
export function searchItems(items: readonly CatalogItem[], searchText: string): CatalogItem[] {
  return filterBySearch([...items], searchText, ({ name, description, section }) =>
    LANGUAGES.flatMap((language) => [
      name[language],
      description[language],
      section[language],
    ]).join(' '),
  );
}
