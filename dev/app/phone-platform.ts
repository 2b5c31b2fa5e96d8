import { phoneNetwork } from '@folio/app/src/phone/network';
import { phoneServices } from '@folio/app/src/phone/services';
import Constants from 'expo-constants';
import { fakeBilling } from '../stand-ins/fake-billing';
import { devRelayUrl, withAirplaneMode } from './dev-network';
import type { DevPlatform } from './platform';

export function devPlatform(): Promise<DevPlatform> {
  // The dev relay runs on the computer that serves the bundle.
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0];
  const network = withAirplaneMode(phoneNetwork(devRelayUrl(hostname)));
  return Promise.resolve({ services: { ...phoneServices(), billing: fakeBilling, network } });
}
