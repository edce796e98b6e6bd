import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

const UNREACHABLE_RECHECK_MS = 3_000;

/** Feeds `onlineManager`, which the queries, the outbox and `useIsOnline` all read. */
export function watchNetwork(apiUrl: string): () => void {
  // By default NetInfo pings a Google address, and on Android it trusts the system's own check.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityShortTimeout: UNREACHABLE_RECHECK_MS,
    reachabilityTest: async (response) => response.ok && isJsonResponse(response),
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
  });
}

export function recheckNetwork(): void {
  void NetInfo.refresh();
}

export function isJsonResponse(response: Response): boolean {
  return response.headers.get('Content-Type')?.includes('application/json') ?? false;
}
