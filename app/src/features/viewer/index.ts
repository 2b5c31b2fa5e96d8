import type { Feature } from '../../shell/feature';
import { ViewerScreen } from './ViewerScreen';

export const viewer: Feature = { screens: { Viewer: ViewerScreen } };
