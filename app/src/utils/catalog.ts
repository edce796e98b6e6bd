import { LANGUAGES } from '@/i18n';
import type { CatalogItem, ServiceHours } from '@/services/queries/catalog';
import type { RequestLine } from '@/services/queries/service-requests';

import { formatTime, type DateInput } from './dates';
import { filterBySearch } from './search';

export function buildRequestLine(item: CatalogItem, qty: number): RequestLine {
  const { id: itemId, priceIdr, name, photo, artwork, icon } = item;
  return { itemId, qty, priceIdr, name, photo, artwork, icon };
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
