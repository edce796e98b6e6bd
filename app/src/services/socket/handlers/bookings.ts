import { storeBooking, type Booking } from '@/services/queries/bookings';

import type { SocketHandlers } from '../events';

declare module '../events' {
  interface ServerEvents {
    'booking:updated': Booking;
  }
}

export const bookingHandlers: SocketHandlers = { 'booking:updated': storeBooking };
