import FilePlus from 'lucide-react-native/icons/file-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { Feature } from '../../shell/feature';
import { addBlankDocument } from './new-document';
import { WordEditorScreen } from './WordEditorScreen';

export const wordEditor: Feature = {
  screens: { WordEditor: WordEditorScreen },
  documentActions: [
    {
      group: 'edit',
      icon: Pencil,
      label: (t) => t('edit'),
      appliesTo: ({ format }) => format === 'docx',
      run: ({ navigation, document, page = 1, selection }) => {
        const { paragraph, text = '' } = selection ?? {};
        const passage = paragraph === undefined ? undefined : { location: { page, paragraph }, text };
        navigation.navigate('WordEditor', { documentId: document.id, passage, page });
      },
    },
  ],
  libraryActions: [
    {
      group: 'create',
      icon: FilePlus,
      color: 'docx',
      label: (t) => t('wordEditor.newDocument'),
      detail: (t) => t('wordEditor.newDocumentDetail'),
      run: async ({ folio, navigation }) =>
        navigation.navigate('WordEditor', { documentId: (await addBlankDocument(folio)).id, isNew: true }),
    },
  ],
};
