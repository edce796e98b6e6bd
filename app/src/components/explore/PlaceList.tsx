import type { FlashListRef } from '@shopify/flash-list';
import { YStack } from '@tamagui/stacks';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/PlaceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListBody } from '@/components/ui/ListBody';
import type { NearbyPlace } from '@/hooks/places/useNearbyPlaces';

interface PlaceListProps {
  places: NearbyPlace[];
  selectedId: string | null;
  /** How much of the list lies below the screen's edge. */
  hiddenHeight: number;
  onOpenPlace: (place: NearbyPlace) => void;
  /** Absent while nothing is filtered out. */
  onClearFilter?: () => void;
  onRefresh: () => Promise<unknown>;
}

export function PlaceList({
  places,
  selectedId,
  hiddenHeight,
  onOpenPlace,
  onClearFilter,
  onRefresh,
}: PlaceListProps) {
  const { t } = useTranslation('explore');
  const listRef = useRef<FlashListRef<NearbyPlace>>(null);
  const selectedIndex = places.findIndex(({ id }) => id === selectedId);

  useEffect(() => listRef.current?.scrollToTop(), [places]);
  useEffect(() => {
    if (selectedIndex >= 0) void listRef.current?.scrollToIndex({ index: selectedIndex });
  }, [selectedIndex, places]);

  return (
    <ListBody
      ref={listRef}
      data={places}
      extraData={selectedId}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <PlaceRow place={item} isSelected={item.id === selectedId} onPress={onOpenPlace} />
      )}
      ItemSeparatorComponent={null}
      ListFooterComponent={<YStack height={hiddenHeight} />}
      onRefresh={onRefresh}
      ListEmptyComponent={
        onClearFilter ? (
          <EmptyState
            icon="search-off"
            title={t('noMatches')}
            message={t('noMatchesHint')}
            action={{ label: t('showAll'), onPress: onClearFilter }}
          />
        ) : (
          <EmptyState icon="explore" title={t('noPlaces')} message={t('noPlacesHint')} />
        )
      }
    />
  );
}
