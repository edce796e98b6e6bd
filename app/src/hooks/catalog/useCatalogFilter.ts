import { useState } from 'react';

import { localizeText } from '@/i18n';
import type { Schema } from '@/services/api/types';
import type { CatalogItem } from '@/services/queries/catalog';
import { searchItems } from '@/utils/catalog';

type Diet = Extract<Schema<'DietaryTag'>, 'vegetarian' | 'vegan' | 'halal'>;

const DIETS: Diet[] = ['vegetarian', 'vegan', 'halal'];

interface Filter {
  /** Null while the search field is closed. */
  searchText: string | null;
  section: string | null;
  diet: Diet | null;
}

const NO_FILTER: Filter = { searchText: null, section: null, diet: null };

function suitsDiet({ dietaryTags }: CatalogItem, diet: Diet): boolean {
  return dietaryTags.includes(diet) || (diet === 'vegetarian' && dietaryTags.includes('vegan'));
}

export function useCatalogFilter(items: readonly CatalogItem[]) {
  const [filter, setFilter] = useState(NO_FILTER);
  const { searchText, section, diet } = filter;

  return {
    ...filter,
    sections: [...new Set(items.map((item) => localizeText(item.section)))].filter(Boolean),
    diets: DIETS.filter((candidate) => items.some((item) => suitsDiet(item, candidate))),
    matchingItems: searchItems(items, searchText ?? '').filter(
      (item) =>
        (section === null || localizeText(item.section) === section) &&
        (diet === null || suitsDiet(item, diet)),
    ),
    changeFilter: (changes: Partial<Filter>) => setFilter({ ...filter, ...changes }),
    clearFilter: () => setFilter(NO_FILTER),
  };
}

export type CatalogFilter = ReturnType<typeof useCatalogFilter>;
