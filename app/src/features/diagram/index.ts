import Workflow from 'lucide-react-native/icons/workflow';
import type { Action, Feature } from '../../shell/feature';
import { DiagramPreviewScreen } from './DiagramPreviewScreen';
import { DiagramScreen } from './DiagramScreen';

const look: Omit<Action<object>, 'run'> = {
  icon: Workflow,
  label: (t) => t('diagram.title'),
  detail: (t) => t('diagram.detail'),
};

export const diagram: Feature = {
  screens: { Diagram: DiagramScreen, DiagramPreview: DiagramPreviewScreen },
  libraryActions: [{ ...look, group: 'create', run: ({ navigation }) => navigation.navigate('Diagram', {}) }],
  documentActions: [
    {
      ...look,
      group: 'ai',
      appliesTo: () => true,
      run: ({ navigation, document, page = 1, selection = { text: '', page } }) =>
        navigation.navigate('Diagram', { documentId: document.id, selection }),
    },
  ],
};
