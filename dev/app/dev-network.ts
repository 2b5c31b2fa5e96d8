import type { Network } from '@folio/app/src/services/network';
import { createStore } from 'zustand/vanilla';

/** Expo writes this variable into the bundle. */
declare const process: { env: { EXPO_PUBLIC_DEV_RELAY_PORT?: string } };

export const airplaneMode = createStore(() => ({ isOn: false }));

/** `npm run dev` names the port. Without it there is no dev relay to talk to. */
export function devRelayUrl(hostname: string | undefined): string | undefined {
  const port = process.env.EXPO_PUBLIC_DEV_RELAY_PORT;
  return hostname && port ? `http://${hostname}:${port}` : undefined;
}

/** Lets the dev menu take the app offline. */
export function withAirplaneMode(network: Network): Network {
  return { ...network, isOnline: async () => !airplaneMode.getState().isOn && network.isOnline() };
}
