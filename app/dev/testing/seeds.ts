export { seedAccounts } from './fixtures/accounts';
export { seedExplore } from './fixtures/explore';
export { seedNotifications } from './fixtures/notifications';
