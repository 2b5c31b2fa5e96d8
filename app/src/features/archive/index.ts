import type { Feature } from '../../shell/feature';
import { ArchiveSection } from './ArchiveSection';

export const archive: Feature = { SettingsSection: ArchiveSection };
