import { LANGUAGES } from '@/i18n';
import type { CatalogItem, ServiceHours } from '@/services/queries/catalog';
import type { RequestLine } from '@/services/queries/service-requests';

import { formatTime, type DateInput } from './dates';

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

/** Drops case, accents and punctuation, so that "gado gado" finds "Gado-Gado". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}\p{P}]/gu, '')
    .toLowerCase();
}

/** Keeps the items whose name, description or section has every typed word, in either language. */
export function searchItems(items: readonly CatalogItem[], searchText: string): CatalogItem[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [...items];
  return items.filter(({ name, description, section }) => {
    const texts = LANGUAGES.flatMap((language) => [
      name[language],
      description[language],
      section[language],
    ]);
    const itemText = normalizeText(texts.join(' '));
    return words.every((word) => itemText.includes(word));
  });
}
