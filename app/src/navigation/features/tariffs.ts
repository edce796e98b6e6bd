import type { ServiceClosure } from '@/hooks/tariffs/useServiceClosures';
import type { Tariff, TransferZone } from '@/hooks/tariffs/useTariffs';
import { EditClosureScreen } from '@/screens/tariffs/EditClosureScreen';
import { EditTariffScreen } from '@/screens/tariffs/EditTariffScreen';
import { EditTransferZoneScreen } from '@/screens/tariffs/EditTransferZoneScreen';
import { ManageClosuresScreen } from '@/screens/tariffs/ManageClosuresScreen';
import { ManageTariffsScreen } from '@/screens/tariffs/ManageTariffsScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    ManageTariffs: undefined;
    EditTariff: { type: Tariff['type']; tariff?: Tariff };
    EditTransferZone: { zone?: TransferZone };
    ManageClosures: undefined;
    EditClosure: { closure?: ServiceClosure };
  }
}

export const tariffRoutes: FeatureRoutes = {
  screens: {
    ManageTariffs: ManageTariffsScreen,
    EditTariff: EditTariffScreen,
    EditTransferZone: EditTransferZoneScreen,
    ManageClosures: ManageClosuresScreen,
    EditClosure: EditClosureScreen,
  },
};
