import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useMembership } from '@/hooks/account/useWorkspace';
import { AnalyticsScreen } from '@/screens/analytics/AnalyticsScreen';
import { ComplianceScreen } from '@/screens/compliance/ComplianceScreen';
import { ManageScreen } from '@/screens/manage/ManageScreen';

import { renderScreenLayout } from './RouteErrorBoundary';
import type { ManageStackParamList } from './types';

const Stack = createNativeStackNavigator<ManageStackParamList>();

/** The Manage tab, with the screens that keep the tab bar. Its other links open on the root stack. */
export function ManageStack() {
  const { propertyId } = useMembership();
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="ManageHome" component={ManageScreen} />
      {/* A change of `propertyId` closes the screens of the previous property. */}
      <Stack.Group navigationKey={propertyId}>
        <Stack.Screen name="Analytics" component={AnalyticsScreen} />
        <Stack.Screen name="Compliance" component={ComplianceScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
