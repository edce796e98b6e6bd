import type { BookingPreset } from '@/forms/booking/booking.defaults';
import { usePendingBookingCount } from '@/hooks/bookings/useBookings';
import { BookingDetailScreen } from '@/screens/bookings/BookingDetailScreen';
import { BookingQueueScreen } from '@/screens/bookings/BookingQueueScreen';
import { EditBookingScreen } from '@/screens/bookings/EditBookingScreen';
import { NewBookingScreen } from '@/screens/bookings/NewBookingScreen';
import { NewMedicalBookingScreen } from '@/screens/bookings/NewMedicalBookingScreen';
import { PaymentScreen } from '@/screens/bookings/PaymentScreen';
import { TravelServicesScreen } from '@/screens/bookings/TravelServicesScreen';
import type { Booking, TravelDetails } from '@/services/queries/bookings';

import type { FeatureRoutes, NotificationResolver } from '../types';

declare module '../types' {
  interface RouteParams {
    TravelServices: undefined;
    NewBooking: BookingPreset;
    NewMedicalBooking: { threadId: string };
    EditBooking: { booking: Booking; details: TravelDetails };
    BookingDetail: { bookingId: string };
    Payment: { bookingId: string; invoiceId: string; path: string };
  }
  interface TabParams {
    Requests: { section?: 'requests' | 'bookings' } | undefined;
  }
}

function createBookingResolver(type: 'guest' | 'agent'): NotificationResolver {
  return (getValue) => ({
    name: 'BookingDetail',
    params: { bookingId: getValue('bookingId') },
    workspace: { type },
  });
}

export const bookingRoutes: FeatureRoutes = {
  tabs: { Bookings: { component: BookingQueueScreen, useBadgeCount: usePendingBookingCount } },
  screens: {
    TravelServices: TravelServicesScreen,
    NewBooking: NewBookingScreen,
    NewMedicalBooking: NewMedicalBookingScreen,
    EditBooking: EditBookingScreen,
    BookingDetail: BookingDetailScreen,
    Payment: PaymentScreen,
  },
  notifications: {
    booking_updated: createBookingResolver('guest'),
    booking_needs_agent: createBookingResolver('agent'),
  },
};
