export { bookingHandlers } from './bookings';
export { catalogHandlers } from './catalog';
export { chatHandlers } from './chat';
export { notificationHandlers } from './notifications';
export { requestNoteHandlers } from './request-notes';
export { serviceRequestHandlers } from './service-requests';
export { stayHandlers } from './stays';
