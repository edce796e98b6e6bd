import { useTranslation } from 'react-i18next';

import { ContentList } from '@/components/content/ContentList';
import { useAllPlaces } from '@/hooks/places/usePlaces';
import type { ScreenProps } from '@/navigation/types';
import { formatArea } from '@/utils/areas';

export function ManagePlacesScreen({ navigation }: ScreenProps<'ManagePlaces'>) {
  const { t } = useTranslation(['content', 'explore']);
  const query = useAllPlaces();
  return (
    <ContentList
      title={t('places')}
      searchLabel={t('explore:search')}
      addLabel={t('newPlace')}
      emptyTitle={t('noPlaces')}
      emptyIcon="add-location-alt"
      query={query}
      getTitle={(place) => place.name}
      getSubtitle={(place) =>
        `${t(`explore:categories.${place.category}`)} · ${formatArea(place.area)}`
      }
      onEdit={(place) => navigation.navigate('EditPlace', { place })}
    />
  );
}
