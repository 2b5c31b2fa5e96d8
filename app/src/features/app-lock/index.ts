import type { Feature } from '../../shell/feature';
import { AppLock } from './AppLock';
import { AppLockSection } from './AppLockSection';

export const appLock: Feature = { Frame: AppLock, SettingsSection: AppLockSection };
