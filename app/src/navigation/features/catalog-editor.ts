import { CatalogEditorScreen } from '@/screens/catalog-editor/CatalogEditorScreen';
import { CatalogItemFormScreen } from '@/screens/catalog-editor/CatalogItemFormScreen';
import { CatalogOrderScreen } from '@/screens/catalog-editor/CatalogOrderScreen';
import { ServiceHoursScreen } from '@/screens/catalog-editor/ServiceHoursScreen';
import type { ServiceCategory } from '@/services/queries/catalog';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    CatalogEditor: { category: ServiceCategory } | undefined;
    CatalogItemForm: { category: ServiceCategory; itemId?: string };
    CatalogOrder: { category: ServiceCategory };
    ServiceHours: { category: ServiceCategory };
  }
}

export const catalogEditorRoutes: FeatureRoutes = {
  screens: {
    CatalogEditor: CatalogEditorScreen,
    CatalogItemForm: CatalogItemFormScreen,
    CatalogOrder: CatalogOrderScreen,
    ServiceHours: ServiceHoursScreen,
  },
};
