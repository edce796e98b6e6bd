export { catalogHandlers } from './catalog';
export { notificationHandlers } from './notifications';
export { serviceRequestHandlers } from './service-requests';
export { stayHandlers } from './stays';
