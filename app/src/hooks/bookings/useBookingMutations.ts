import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { api, getData } from '@/services/api/client';
import type { Schema } from '@/services/api/types';
import { queryClient } from '@/services/cache/query-client';
import {
  BOOKING_QUOTES_KEY,
  getBookingQuery,
  storeBooking,
  type Booking,
  type BookingPlan,
} from '@/services/queries/bookings';

type BookingCall = Promise<{ data?: Booking }>;

function refetchBooking(bookingId: string): void {
  void queryClient.invalidateQueries(getBookingQuery(bookingId));
}

/** One client id per form, so that a retry after a lost reply books nothing twice. */
function useBookingCreation<Input>(send: (input: Input, clientId: string) => BookingCall) {
  const [clientId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (input: Input) => getData(send(input, clientId)),
    onSuccess: storeBooking,
    onError: () => void queryClient.invalidateQueries({ queryKey: BOOKING_QUOTES_KEY }),
  });
}

/** A refusal usually means that someone else changed the booking first, so it is fetched again. */
function useBookingChange<Input = void>(bookingId: string, send: (input: Input) => BookingCall) {
  return useMutation({
    mutationFn: (input: Input) => getData(send(input)),
    onSuccess: storeBooking,
    onError: () => refetchBooking(bookingId),
  });
}

export function useCreateBooking() {
  return useBookingCreation((input: Omit<Schema<'BookingInput'>, 'clientId'>, clientId) =>
    api.POST('/api/v1/bookings', { body: { ...input, clientId } }),
  );
}

export function useCreateMedicalBooking() {
  return useBookingCreation((input: Omit<Schema<'MedicalBookingInput'>, 'clientId'>, clientId) =>
    api.POST('/api/v1/medical-bookings', { body: { ...input, clientId } }),
  );
}

export function useEditBooking(bookingId: string) {
  return useBookingChange(bookingId, (body: BookingPlan) =>
    api.PUT('/api/v1/bookings/{bookingId}', { params: { path: { bookingId } }, body }),
  );
}

export function useRequoteBooking(bookingId: string) {
  return useBookingChange(bookingId, (body: Schema<'BookingPriceInput'>) =>
    api.POST('/api/v1/bookings/{bookingId}/quote', { params: { path: { bookingId } }, body }),
  );
}

export function useConfirmBooking(bookingId: string) {
  const params = { path: { bookingId } };
  return useBookingChange(bookingId, (body: Schema<'BookingConfirmationInput'>) =>
    api.POST('/api/v1/bookings/{bookingId}/confirmation', { params, body }),
  );
}

export function useCompleteBooking(bookingId: string) {
  return useBookingChange(bookingId, () =>
    api.POST('/api/v1/bookings/{bookingId}/completion', { params: { path: { bookingId } } }),
  );
}

export function useCancelBooking(bookingId: string) {
  const params = { path: { bookingId } };
  return useBookingChange(bookingId, (reason: string) =>
    api.POST('/api/v1/bookings/{bookingId}/cancellation', { params, body: { reason } }),
  );
}

export function useSettleInvoice(bookingId: string, invoiceId: string) {
  return useBookingChange(bookingId, (action: 'receipt' | 'refund') =>
    api.POST(`/api/v1/invoices/{invoiceId}/${action}`, { params: { path: { invoiceId } } }),
  );
}

export function useRejectPayment(bookingId: string, invoiceId: string) {
  const params = { path: { invoiceId } };
  return useBookingChange(bookingId, (reason: string) =>
    api.POST('/api/v1/invoices/{invoiceId}/rejection', { params, body: { reason } }),
  );
}

export function useStartPayment(bookingId: string) {
  const params = { path: { bookingId } };
  return useMutation({
    mutationFn: () => getData(api.POST('/api/v1/bookings/{bookingId}/payment', { params })),
    onSuccess: (link) => storeBooking(link.booking),
    onError: () => refetchBooking(bookingId),
  });
}
