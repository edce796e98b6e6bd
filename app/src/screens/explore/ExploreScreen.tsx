import { YStack } from '@tamagui/stacks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExploreHeader } from '@/components/explore/ExploreHeader';
import { ExploreMap } from '@/components/explore/ExploreMap';
import { ListSheet } from '@/components/explore/ListSheet';
import { LocationNote } from '@/components/explore/LocationNote';
import { PlaceList } from '@/components/explore/PlaceList';
import { PlaceListSkeleton } from '@/components/places/PlaceListSkeleton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useExploreOrigin } from '@/hooks/places/useExploreOrigin';
import { NO_FILTER, useNearbyPlaces, type PlaceFilter } from '@/hooks/places/useNearbyPlaces';
import type { TabScreenProps } from '@/navigation/types';
import type { Place } from '@/services/queries/places';
import { size } from '@/theme';

const MAP_HEIGHT_FRACTION = 0.55;

export function ExploreScreen({ navigation }: TabScreenProps<'Explore'>) {
  const { t } = useTranslation('explore');
  const insets = useSafeAreaInsets();
  const sheetTop = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const [headerHeight, setHeaderHeight] = useState(insets.top + size.header + size.touchTarget);
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const originState = useExploreOrigin();
  const { home, origin, failure, isLocating } = originState;
  const { query, places } = useNearbyPlaces(origin.location, filter);
  const collapsedOffset = sheetTop - headerHeight;
  const openPlace = (place: Place) => navigation.navigate('PlaceDetail', { placeId: place.id });

  function changeFilter(changedFilter: PlaceFilter) {
    // The keyboard would cover a collapsed list.
    const isSearching = changedFilter.searchText !== null;
    if (isSearching !== (filter.searchText !== null)) setIsExpanded(isSearching);
    setFilter(changedFilter);
    setSelectedId(null);
  }

  return (
    <YStack flex={1} overflow="hidden" backgroundColor="$background">
      {/* It reaches as far under the sheet as under the header, which centres the origin. */}
      <YStack height={sheetTop + headerHeight} aria-hidden={isExpanded}>
        <ExploreMap
          originState={originState}
          coveredHeight={headerHeight}
          places={places}
          selectedId={selectedId}
          onPlacePress={(place) =>
            place.id === selectedId ? openPlace(place) : setSelectedId(place.id)
          }
          onClearSelection={() => setSelectedId(null)}
        />
      </YStack>
      <ExploreHeader
        filter={filter}
        onFilterChange={changeFilter}
        onOpenEvents={() => navigation.navigate('Events')}
        onHeightChange={setHeaderHeight}
      />
      <ListSheet
        top={headerHeight}
        collapsedOffset={collapsedOffset}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        header={
          <YStack gap="$sm">
            <SectionHeader title={t(`origins.${origin.kind}.title`)} caption={t('straightLine')} />
            <OfflineBanner />
            <LocationNote failure={failure} isLocating={isLocating} homeName={home.name} />
          </YStack>
        }
      >
        <YStack flex={1} marginBottom={isExpanded || query.data ? 0 : collapsedOffset}>
          <QueryState query={query} skeleton={<PlaceListSkeleton />} isCompact>
            {(allPlaces) => (
              <PlaceList
                places={places}
                selectedId={selectedId}
                hiddenHeight={isExpanded ? 0 : collapsedOffset}
                onOpenPlace={openPlace}
                onClearFilter={allPlaces.length > 0 ? () => changeFilter(NO_FILTER) : undefined}
                onRefresh={query.refetch}
              />
            )}
          </QueryState>
        </YStack>
      </ListSheet>
    </YStack>
  );
}
