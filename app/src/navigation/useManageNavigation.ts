import { useNavigation, type NavigationProp } from '@react-navigation/native';

import type { ManageStackParamList, RootParamList } from './types';

/** The navigation inside the Manage tab, which reaches its own screens and those of the root stack. */
export function useManageNavigation(): NavigationProp<ManageStackParamList & RootParamList> {
  return useNavigation();
}
