import { getLanguage } from '@/i18n';
import { getServerTime } from '@/services/clock';
import type {
  Booking,
  BookingLocation,
  TravelDetails,
  TravelType,
} from '@/services/queries/bookings';
import type { GuestStay } from '@/services/queries/stays';
import { buildAirportLocation, buildPropertyLocation } from '@/utils/booking-locations';
import { addPlainDays, formatTime, toPlainDate } from '@/utils/dates';

import { CUSTOM_PRODUCT, type BookingValues } from './booking.schema';

/** What a place or an event fills in for the guest. */
export interface BookingPreset {
  type: TravelType;
  dropOff?: BookingLocation;
  date?: string;
  note?: string;
}

function getBaseValues(type: TravelType): BookingValues {
  return {
    type,
    date: '',
    time: '',
    partySize: 2,
    note: '',
    pickup: buildAirportLocation(),
    dropOff: buildAirportLocation(),
    vehicleClass: 'car',
    luggageCount: 0,
    flightNumber: '',
    tariffId: '',
    dayCount: 1,
    language: getLanguage(),
  };
}

/** Before check-in an airport transfer is the arrival, and afterwards the departure. */
export function getNewBookingValues(stay: GuestStay, preset: BookingPreset): BookingValues {
  const values = getBaseValues(preset.type);
  const property = buildPropertyLocation(stay);
  const today = toPlainDate(getServerTime());
  const isArriving = stay.checkIn > today;

  if (preset.type === 'transfer' && !preset.dropOff) {
    return isArriving
      ? { ...values, luggageCount: 2, dropOff: property, date: stay.checkIn }
      : { ...values, luggageCount: 2, pickup: property, date: stay.checkOut };
  }
  return {
    ...values,
    pickup: property,
    dropOff: preset.dropOff ?? values.dropOff,
    date: preset.date ?? addPlainDays(isArriving ? stay.checkIn : today, 1),
    time: '09:00',
    note: preset.note ?? '',
  };
}

export function getSavedBookingValues(booking: Booking, details: TravelDetails): BookingValues {
  return {
    ...getBaseValues(details.type),
    ...details,
    tariffId: 'tariffId' in details ? (details.tariffId ?? CUSTOM_PRODUCT) : '',
    date: toPlainDate(booking.startAt),
    time: formatTime(booking.startAt),
    partySize: booking.partySize,
    note: booking.note,
  };
}
