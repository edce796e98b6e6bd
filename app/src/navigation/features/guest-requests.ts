import { CatalogScreen } from '@/screens/catalog/CatalogScreen';
import { ReviewOrderScreen } from '@/screens/catalog/ReviewOrderScreen';
import { MyRequestsScreen } from '@/screens/requests/MyRequestsScreen';
import { RateServiceScreen } from '@/screens/requests/RateServiceScreen';
import { RequestDetailScreen } from '@/screens/requests/RequestDetailScreen';
import type { ServiceCategory } from '@/services/queries/catalog';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Catalog: { category: ServiceCategory };
    ReviewOrder: { category: ServiceCategory };
    RequestDetail: { requestId: string } | { clientId: string };
    RateService: { requestId: string } | { bookingId: string; title: string };
  }
}

export const guestRequestRoutes: FeatureRoutes = {
  tabs: { Requests: { component: MyRequestsScreen } },
  screens: {
    Catalog: CatalogScreen,
    ReviewOrder: ReviewOrderScreen,
    RequestDetail: RequestDetailScreen,
    RateService: RateServiceScreen,
  },
  notifications: {
    request_status_changed: (getValue) => ({
      name: 'RequestDetail',
      params: { requestId: getValue('requestId') },
      workspace: { type: 'guest', stayId: getValue('stayId') },
    }),
  },
};
