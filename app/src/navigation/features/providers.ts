import type { Provider } from '@/hooks/providers/useProviders';
import { ProviderDetailScreen } from '@/screens/providers/ProviderDetailScreen';
import { ProviderFormScreen } from '@/screens/providers/ProviderFormScreen';
import { ProvidersScreen } from '@/screens/providers/ProvidersScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    Providers: undefined;
    ProviderDetail: { providerId: string };
    /** Edits `provider`, or creates one of `kind`. */
    ProviderForm: { provider?: Provider; kind?: Provider['kind'] };
  }
}

export const providerRoutes: FeatureRoutes = {
  screens: {
    Providers: ProvidersScreen,
    ProviderDetail: ProviderDetailScreen,
    ProviderForm: ProviderFormScreen,
  },
};
