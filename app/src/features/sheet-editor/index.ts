import { sheetEngine } from '@folio/contract/engine/sheet';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import type { Document } from '../../documents/document';
import { addBlank } from '../../editing/blank-document';
import type { Feature } from '../../shell/feature';
import type { Folio } from '../../shell/folio';
import { SheetEditorScreen } from './SheetEditorScreen';

export { ViewerSelection } from './ViewerSelection';

function addBlankWorkbook(folio: Folio): Promise<Document> {
  const { jobPage, t } = folio;
  const sheetName = t('sheetEditor.sheetName', { number: 1 });
  return addBlank(folio, t('sheetEditor.newWorkbook'), (out) =>
    jobPage.call(sheetEngine, 'newWorkbook', { sheetName, out }),
  );
}

export const sheetEditor: Feature = {
  screens: { SheetEditor: SheetEditorScreen },
  documentActions: [
    {
      group: 'edit',
      icon: Pencil,
      label: (t) => t('edit'),
      appliesTo: ({ format }) => format === 'xlsx',
      run: ({ navigation, document, page }) =>
        navigation.navigate('SheetEditor', { documentId: document.id, page }),
    },
  ],
  libraryActions: [
    {
      group: 'create',
      icon: FileSpreadsheet,
      color: 'xlsx',
      label: (t) => t('sheetEditor.newWorkbook'),
      detail: (t) => t('sheetEditor.newWorkbookDetail'),
      run: async ({ folio, navigation }) =>
        navigation.navigate('SheetEditor', { documentId: (await addBlankWorkbook(folio)).id, isNew: true }),
    },
  ],
};
