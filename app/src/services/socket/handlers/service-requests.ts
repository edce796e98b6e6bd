import { storeRequest, type ServiceRequest } from '@/services/queries/service-requests';

import type { SocketHandlers } from '../events';

declare module '../events' {
  interface ServerEvents {
    'request:created': ServiceRequest;
    'request:updated': ServiceRequest;
  }
}

export const serviceRequestHandlers: SocketHandlers = {
  'request:created': storeRequest,
  'request:updated': storeRequest,
};
