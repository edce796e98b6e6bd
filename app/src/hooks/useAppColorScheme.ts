import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences.store';
import type { ColorScheme } from '@/theme';

export function useAppColorScheme(): ColorScheme {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
