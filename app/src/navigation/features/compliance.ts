import { AuditHistoryScreen } from '@/screens/compliance/AuditHistoryScreen';
import { AuditScreen } from '@/screens/compliance/AuditScreen';
import { ComplianceScreen } from '@/screens/compliance/ComplianceScreen';
import { ReportScreen } from '@/screens/compliance/ReportScreen';
import { ReportsScreen } from '@/screens/compliance/ReportsScreen';

import type { FeatureRoutes } from '../types';

interface PropertyParams {
  propertyId: string;
  propertyName: string;
}

declare module '../types' {
  interface RouteParams {
    Audit: PropertyParams;
    AuditHistory: PropertyParams;
    Compliance: PropertyParams;
    Report: { reportId: string };
    Reports: PropertyParams;
  }
}

export const complianceRoutes: FeatureRoutes = {
  screens: {
    Audit: AuditScreen,
    AuditHistory: AuditHistoryScreen,
    Compliance: ComplianceScreen,
    Report: ReportScreen,
    Reports: ReportsScreen,
  },
  notifications: {
    report_created: (getValue) => ({
      name: 'Report',
      params: { reportId: getValue('reportId') },
      workspace: { type: 'property', propertyId: getValue('propertyId') },
    }),
  },
};
