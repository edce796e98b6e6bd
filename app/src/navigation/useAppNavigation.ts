import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootParamList } from './types';

/** The root stack's navigation, which also has `replace`, `push` and `popTo`. */
export function useAppNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
