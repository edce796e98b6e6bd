import { queryOptions } from '@tanstack/react-query';

import { api, getData } from '../api/client';
import { getPagedQueryOptions, type PagedData } from '../api/pagination';
import type { Schema } from '../api/types';
import { storeEntity, updateQueries, upsertPagedEntity } from '../cache/entities';
import { queryClient } from '../cache/query-client';

export type Booking = Schema<'BookingReply'>;
export type BookingSummary = Schema<'BookingSummaryReply'>;
export type BookingType = Schema<'BookingType'>;
export type BookingQueue = Schema<'BookingQueue'>;
export type BookingLocation = Schema<'BookingLocation'>;
export type BookingPlan = Schema<'BookingPlanInput'>;
export type TravelDetails = BookingPlan['details'];
/** The types that a guest can book. */
export type TravelType = TravelDetails['type'];
export type Invoice = Schema<'InvoiceReply'>;
export type TransferEstimate = Schema<'TransferEstimateReply'>;

export const BOOKING_QUOTES_KEY = ['bookingQuotes'];
export const BOOKINGS_KEY = ['bookings'];
const BOOKING_QUEUE_KEY = [...BOOKINGS_KEY, 'queue'];

export function getBookingQuery(bookingId: string) {
  return queryOptions({
    queryKey: [...BOOKINGS_KEY, 'detail', bookingId],
    queryFn: () =>
      getData(api.GET('/api/v1/bookings/{bookingId}', { params: { path: { bookingId } } })),
  });
}

export function getOwnBookingsQuery(userId: string) {
  return getPagedQueryOptions([...BOOKINGS_KEY, 'own', userId], async (cursor) => {
    const page = await getData(api.GET('/api/v1/bookings', { params: { query: { cursor } } }));
    // Every listed booking can then be opened offline.
    page.items.forEach((booking) => storeEntity(getBookingQuery(booking.id).queryKey, booking));
    return page;
  });
}

export function getBookingQueueQuery(queue: BookingQueue, reference: string) {
  return {
    ...getPagedQueryOptions([...BOOKING_QUEUE_KEY, queue, reference], (cursor) =>
      getData(
        api.GET('/api/v1/booking-queue', { params: { query: { queue, reference, cursor } } }),
      ),
    ),
    meta: { isMemoryOnly: reference !== '' },
  };
}

export const bookingQueueCountsQuery = queryOptions({
  queryKey: [...BOOKING_QUEUE_KEY, 'counts'],
  queryFn: () => getData(api.GET('/api/v1/booking-queue/counts')),
});

/** Writes a reply or a socket event to the cache. The server decides which queues hold it. */
export function storeBooking(booking: Booking): void {
  storeEntity(getBookingQuery(booking.id).queryKey, booking);
  updateQueries<PagedData<Booking>>(getOwnBookingsQuery(booking.userId).queryKey, (data) =>
    upsertPagedEntity(data, booking),
  );
  void queryClient.invalidateQueries({ queryKey: BOOKING_QUEUE_KEY });
}
