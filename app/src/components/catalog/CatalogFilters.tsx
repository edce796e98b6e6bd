import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchField } from '@/components/ui/SearchField';
import type { CatalogFilter } from '@/hooks/catalog/useCatalogFilter';

interface CatalogFiltersProps {
  filter: CatalogFilter;
  searchLabel: string;
}

export function CatalogFilters({ filter, searchLabel }: CatalogFiltersProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const { changeFilter, searchText } = filter;
  const isSearching = searchText !== null;

  return (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          placeholder={searchLabel}
          value={searchText}
          onChangeText={(text) => changeFilter({ searchText: text })}
        />
      )}
      {(filter.diets.length > 0 || (!isSearching && filter.sections.length > 1)) && (
        <ChipRow>
          <Chip
            label={t('common:all')}
            isSelected={filter.section === null && filter.diet === null}
            onPress={() => changeFilter({ section: null, diet: null })}
          />
          {!isSearching &&
            filter.sections.map((section) => (
              <Chip
                key={section}
                label={section}
                isSelected={section === filter.section}
                onPress={() => changeFilter({ section })}
              />
            ))}
          {filter.diets.map((diet) => (
            <Chip
              key={diet}
              icon={diet === 'halal' ? 'verified' : 'eco'}
              label={t(`dietaryTags.${diet}`)}
              isSelected={diet === filter.diet}
              onPress={() => changeFilter({ diet: diet === filter.diet ? null : diet })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
