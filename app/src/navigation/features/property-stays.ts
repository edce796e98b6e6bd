import { StayDetailScreen } from '@/screens/property-stays/StayDetailScreen';
import { StayFormScreen } from '@/screens/property-stays/StayFormScreen';
import { StaysScreen } from '@/screens/property-stays/StaysScreen';
import { StayStatementScreen } from '@/screens/property-stays/StayStatementScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    StayDetail: { stayId: string };
    StayForm: { stayId?: string };
    StayStatement: { stayId: string };
  }
}

export const propertyStayRoutes: FeatureRoutes = {
  tabs: { Stays: { component: StaysScreen } },
  screens: {
    StayDetail: StayDetailScreen,
    StayForm: StayFormScreen,
    StayStatement: StayStatementScreen,
  },
};
