import NetInfo, { useNetInfo } from '@react-native-community/netinfo';

// The default reachability check would call a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
