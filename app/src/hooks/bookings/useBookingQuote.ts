import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { BOOKING_QUOTES_KEY, type BookingLocation } from '@/services/queries/bookings';

const LIVE_QUERY_OPTIONS = { gcTime: 60_000, meta: { isMemoryOnly: true } };

/** The previous price stays on screen while the next one loads. */
export function useBookingQuote(body: Schema<'BookingQuoteInput'> | null) {
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: [...BOOKING_QUOTES_KEY, body],
    queryFn: body ? () => getData(api.POST('/api/v1/booking-quotes', { body })) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useTransferEstimate(
  pickup: BookingLocation | null,
  dropOff: BookingLocation | null,
) {
  const body = pickup && dropOff && { pickup, dropOff };
  return useQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: ['transferEstimates', body],
    queryFn: body ? () => getData(api.POST('/api/v1/transfer-estimates', { body })) : skipToken,
  });
}
