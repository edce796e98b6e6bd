import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { usePalette } from '@/theme';

export type RefreshHandler = () => Promise<unknown>;

/** Spins only for a pull, not for a refetch in the background. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  // An offline refetch stays pending until the connection returns.
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={startRefresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}
