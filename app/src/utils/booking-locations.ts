import { AIRPORT_COORDINATES } from '@/constants/bookings';
import { i18n } from '@/i18n';
import type { Coordinates } from '@/services/device/types';
import type { BookingLocation } from '@/services/queries/bookings';
import type { Place } from '@/services/queries/places';
import type { GuestStay } from '@/services/queries/stays';

import { formatCoordinates } from './geography';

export function buildAirportLocation(): BookingLocation {
  return { kind: 'airport', label: i18n.t('travel:locations.airport'), ...AIRPORT_COORDINATES };
}

export function buildPropertyLocation({ property }: GuestStay): BookingLocation {
  const { name, area, lat, lng } = property;
  return { kind: 'property', label: `${name}, ${area}`, lat, lng };
}

export function buildPlaceLocation({ name, location }: Place): BookingLocation {
  return { kind: 'place', label: name, ...location };
}

export function buildPinLocation(coordinates: Coordinates): BookingLocation {
  const label = i18n.t('travel:locations.pin', { coordinates: formatCoordinates(coordinates) });
  return { kind: 'pin', label, ...coordinates };
}
