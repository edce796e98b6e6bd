import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MapPinPicker } from '@/components/map/MapPinPicker';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { LOCATION_ICONS } from '@/constants/bookings';
import { PLACE_CATEGORY_ICONS } from '@/constants/place-categories';
import { usePlaces } from '@/hooks/places/usePlaces';
import type { BookingLocation } from '@/services/queries/bookings';
import { formatArea } from '@/utils/areas';
import {
  buildAirportLocation,
  buildPinLocation,
  buildPlaceLocation,
} from '@/utils/booking-locations';
import { computeDistanceKm } from '@/utils/geography';
import { filterBySearch } from '@/utils/search';

const MAX_PLACE_COUNT = 12;

interface LocationSheetProps {
  title: string;
  value: BookingLocation;
  property: BookingLocation | undefined;
  /** The sheet closes after the call. */
  onSelect: (location: BookingLocation) => void;
  onClose: () => void;
}

/** Offers the property, the airport, a map pin and the nearest places. Mount it while it is open. */
export function LocationSheet({ title, value, property, onSelect, onClose }: LocationSheetProps) {
  const { t } = useTranslation(['travel', 'map']);
  const [searchText, setSearchText] = useState('');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const origin = property ?? value;
  const fixedLocations = filterBySearch(
    [...(property ? [property] : []), buildAirportLocation()],
    searchText,
    ({ label }) => label,
  );
  const places = filterBySearch(usePlaces().data ?? [], searchText, (place) => place.name)
    .map((place) => ({ place, distanceKm: computeDistanceKm(origin, place.location) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_PLACE_COUNT);

  function selectLocation(location: BookingLocation) {
    onSelect(location);
    onClose();
  }

  function openMap() {
    Keyboard.dismiss();
    setIsMapOpen(true);
  }

  // One sheet holds both steps: when two stacked modals close at once, iOS dismisses only one.
  if (isMapOpen) {
    return (
      <Sheet
        isOpen
        onClose={() => setIsMapOpen(false)}
        title={title}
        subtitle={t('map:pickerHint')}
      >
        <MapPinPicker
          initialLocation={value}
          onPick={(coordinates) => selectLocation(buildPinLocation(coordinates))}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isOpen onClose={onClose} title={title}>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('locations.search')}
      />
      <ListGroup>
        {fixedLocations.map((location) => (
          <ListRow
            key={location.kind}
            icon={LOCATION_ICONS[location.kind]}
            title={location.label}
            onPress={() => selectLocation(location)}
          />
        ))}
        <ListRow icon="map" title={t('locations.pickOnMap')} onPress={openMap} />
      </ListGroup>
      {places.length > 0 && (
        <ListGroup>
          {places.map(({ place }) => (
            <ListRow
              key={place.id}
              icon={PLACE_CATEGORY_ICONS[place.category]}
              title={place.name}
              subtitle={formatArea(place.area)}
              onPress={() => selectLocation(buildPlaceLocation(place))}
            />
          ))}
        </ListGroup>
      )}
      {places.length + fixedLocations.length === 0 && (
        <Text color="$textSecondary" textAlign="center">
          {t('locations.noMatches')}
        </Text>
      )}
    </Sheet>
  );
}
