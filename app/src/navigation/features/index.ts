export { accountRoutes } from './account';
export { authRoutes } from './auth';
export { contentRoutes } from './content';
