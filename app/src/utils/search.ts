/** Drops case, accents and punctuation, so that "angels billabong" finds "Angel’s Billabong". */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,-]/g, '')
    .toLowerCase();
}

/** Returns the items whose text has every word of `searchText`, in any order. */
export function filterBySearch<Item>(
  items: Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = normalizeText(getText(item));
    return words.every((word) => text.includes(word));
  });
}
