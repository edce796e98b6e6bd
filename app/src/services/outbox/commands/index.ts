export { createManualRequestCommand } from './create-manual-request';
export { createRequestCommand } from './create-request';
export { sendMessageCommand } from './send-message';
export { withdrawRequestCommand } from './withdraw-request';
