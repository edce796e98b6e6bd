export { createManualRequestCommand } from './create-manual-request';
export { createRequestCommand } from './create-request';
export { withdrawRequestCommand } from './withdraw-request';
