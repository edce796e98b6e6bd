export { accountRoutes } from './account';
export { authRoutes } from './auth';
export { contentRoutes } from './content';
export { exploreRoutes } from './explore';
export { guestRequestRoutes } from './guest-requests';
export { guestStayRoutes } from './guest-stay';
export { partnerRoutes } from './partners';
export { teamRoutes } from './team';
