import type { Partner } from '@/hooks/partners/usePartners';
import { PartnerEditorScreen } from '@/screens/partners/PartnerEditorScreen';
import { PartnerScreen } from '@/screens/partners/PartnerScreen';
import { PartnersScreen } from '@/screens/partners/PartnersScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Partner: { propertyId: string };
    PartnerEditor: { partner?: Partner };
  }
}

export const partnerRoutes: FeatureRoutes = {
  tabs: { Partners: { component: PartnersScreen } },
  screens: { Partner: PartnerScreen, PartnerEditor: PartnerEditorScreen },
};
