import type { SurfaceCalls } from '@folio/contract/engine/surface';
import type { Handlers } from '../page/context';
import { applyAppearance } from '../views/surface';

export const calls: Handlers<SurfaceCalls> = { restyle: applyAppearance };
