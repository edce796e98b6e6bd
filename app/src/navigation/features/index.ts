export { accountRoutes } from './account';
export { authRoutes } from './auth';
