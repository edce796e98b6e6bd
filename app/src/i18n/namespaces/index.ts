export { common } from './common';
export { ui } from './ui';
export { validation } from './validation';
