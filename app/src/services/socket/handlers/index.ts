export { notificationHandlers } from './notifications';
