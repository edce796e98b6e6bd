export { seedAccounts } from './fixtures/accounts';
export { seedNotifications } from './fixtures/notifications';
