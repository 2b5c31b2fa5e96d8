import Settings from 'lucide-react-native/icons/settings';
import type { Feature } from '../../shell/feature';
import { FolderCopies } from './FolderCopies';
import { LicencesScreen } from './LicencesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { SettingsScreen } from './SettingsScreen';

export const settings: Feature = {
  screens: { Settings: SettingsScreen, Privacy: PrivacyScreen, Licences: LicencesScreen },
  libraryActions: [
    {
      group: 'header',
      icon: Settings,
      label: (t) => t('settings.title'),
      run: ({ navigation }) => navigation.navigate('Settings'),
    },
  ],
  Resident: FolderCopies,
};
