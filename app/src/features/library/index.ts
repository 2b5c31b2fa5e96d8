import type { Feature } from '../../shell/feature';
import { LibraryScreen } from './LibraryScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { ResultsScreen } from './ResultsScreen';
import { SearchIndexSection } from './SearchIndexSection';

export { DocumentMenu } from './DocumentMenu';

export const library: Feature = {
  screens: { Library: LibraryScreen, RecentlyDeleted: RecentlyDeletedScreen, Results: ResultsScreen },
  SettingsSection: SearchIndexSection,
};
