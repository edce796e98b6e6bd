import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useProfile } from '@/hooks/account/useProfile';
import { api, getItems } from '@/services/api/client';
import {
  bookingQueueCountsQuery,
  getBookingQuery,
  getBookingQueueQuery,
  getOwnBookingsQuery,
  type BookingQueue,
} from '@/services/queries/bookings';

export function useBooking(bookingId: string) {
  return useQuery(getBookingQuery(bookingId));
}

export function useOwnBookings() {
  return useInfiniteQuery(getOwnBookingsQuery(useProfile().id));
}

export function useBookingQueue(queue: BookingQueue, reference: string) {
  return useInfiniteQuery(getBookingQueueQuery(queue, reference));
}

export function useBookingQueueCounts() {
  return useQuery(bookingQueueCountsQuery);
}

export function usePendingBookingCount(): number {
  const counts = Object.values(useBookingQueueCounts().data ?? {});
  return counts.reduce((total, count) => total + count, 0);
}

export function useProviderRatings() {
  return useQuery({
    queryKey: ['providerRatings'],
    queryFn: () => getItems(api.GET('/api/v1/provider-ratings')),
  });
}
