import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services/network';

export function phoneNetwork(relayUrl: string | undefined): Network {
  // Left to itself, NetInfo tests the connection on iOS by calling a server of Google's every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    relayUrl,
    fetch: (url, request) => fetch(url, request),
    isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
  };
}
