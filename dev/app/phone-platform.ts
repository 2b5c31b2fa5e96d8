import { phoneServices } from '@folio/app/src/phone/services';
import type { DevPlatform } from './platform';

export function devPlatform(): Promise<DevPlatform> {
  return Promise.resolve({ services: phoneServices() });
}
