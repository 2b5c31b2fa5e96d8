import IdCard from 'lucide-react-native/icons/id-card';
import type { Feature } from '../../shell/feature';
import { IdCopyScreen } from './IdCopyScreen';

export const idCopy: Feature = {
  screens: { IdCopy: IdCopyScreen },
  libraryActions: [
    {
      group: 'create',
      icon: IdCard,
      label: (t) => t('idCopy.title'),
      detail: (t) => t('idCopy.detail'),
      run: ({ navigation }) => navigation.navigate('IdCopy'),
    },
  ],
};
