import type { Services } from '@folio/app/src/services/services';
import type { ComponentType } from 'react';

export interface DevPlatform {
  services: Services;
  /** Draws over the app what a phone's system would. */
  Overlay?: ComponentType;
}
