export { createRequestCommand } from './create-request';
export { withdrawRequestCommand } from './withdraw-request';
