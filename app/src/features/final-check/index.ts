import ListChecks from 'lucide-react-native/icons/list-checks';
import type { Feature } from '../../shell/feature';
import { FinalCheckScreen } from './FinalCheckScreen';
import { FindingsScreen } from './FindingsScreen';

export const finalCheck: Feature = {
  screens: { FinalCheck: FinalCheckScreen, Findings: FindingsScreen },
  documentActions: [
    {
      group: 'ai',
      icon: ListChecks,
      label: (t) => t('finalCheck.title'),
      detail: (t) => t('finalCheck.detail'),
      appliesTo: ({ format }) => format !== 'xlsx' && format !== 'image',
      run: ({ navigation, document }) => navigation.navigate('FinalCheck', { documentId: document.id }),
    },
  ],
};
