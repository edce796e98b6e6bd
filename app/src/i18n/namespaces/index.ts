export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { notifications } from './notifications';
export { ui } from './ui';
export { validation } from './validation';
