import PenLine from 'lucide-react-native/icons/pen-line';
import type { Feature } from '../../shell/feature';
import { AnnotateScreen } from './AnnotateScreen';

export const annotate: Feature = {
  screens: { Annotate: AnnotateScreen },
  documentActions: [
    {
      group: 'edit',
      icon: PenLine,
      label: (t) => t('annotate.title'),
      appliesTo: ({ format }) => format === 'pdf',
      run: ({ navigation, document, page }) =>
        navigation.navigate('Annotate', { documentId: document.id, page }),
    },
  ],
};
