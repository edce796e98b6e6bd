export { seedAccounts } from './fixtures/accounts';
export { seedCatalog } from './fixtures/catalog';
export { seedExplore } from './fixtures/explore';
export { seedManagement } from './fixtures/management';
export { seedNotifications } from './fixtures/notifications';
export { seedQueue } from './fixtures/queue';
export { seedStayRequests } from './fixtures/serviceRequests';
export { seedGuestStays } from './fixtures/stays';
