import type { Consultation } from '@/hooks/consultations/useConsultations';
import { ConsultationsScreen } from '@/screens/consultations/ConsultationsScreen';
import { RequestConsultationScreen } from '@/screens/consultations/RequestConsultationScreen';
import { ScheduleConsultationScreen } from '@/screens/consultations/ScheduleConsultationScreen';

import type { FeatureRoutes } from '../types';

declare module '../types' {
  interface RouteParams {
    /** An agent opens it without `propertyId`, for every partner. */
    Consultations: { propertyId?: string };
    RequestConsultation: { propertyId: string };
    ScheduleConsultation: { consultation: Consultation };
  }
}

export const consultationRoutes: FeatureRoutes = {
  screens: {
    Consultations: ConsultationsScreen,
    RequestConsultation: RequestConsultationScreen,
    ScheduleConsultation: ScheduleConsultationScreen,
  },
  notifications: {
    consultation_updated: (getValue, profile) => {
      if (profile.role === 'agent') {
        return { name: 'Consultations', params: {}, workspace: { type: 'agent' } };
      }
      const propertyId = getValue('propertyId');
      return {
        name: 'Consultations',
        params: { propertyId },
        workspace: { type: 'property', propertyId },
      };
    },
  },
};
