import { sheetEngine } from '@folio/contract/engine/sheet';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Pencil from 'lucide-react-native/icons/pencil';
import { runJob } from '../../jobs/use-job';
import type { Feature } from '../../shell/feature';
import type { Folio } from '../../shell/folio';
import type { Navigation } from '../../shell/routes';
import { SheetEditorScreen } from './SheetEditorScreen';

export { ViewerSelection } from './ViewerSelection';

async function createWorkbook(folio: Folio, navigation: Navigation): Promise<void> {
  const { t } = folio;
  const results = await runJob(folio, {
    kind: 'import',
    title: t('sheetEditor.creating'),
    inputs: [],
    work: async ({ call, out }) => {
      const file = await call(sheetEngine, 'newWorkbook', {
        sheetName: t('sheetEditor.sheetName', { number: 1 }),
        out,
      });
      return [{ name: t('sheetEditor.workbookName'), file }];
    },
  });
  if (results?.[0]) navigation.navigate('SheetEditor', { documentId: results[0].id });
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
      label: (t) => t('sheetEditor.newWorkbook'),
      run: ({ folio, navigation }) => createWorkbook(folio, navigation),
    },
  ],
};
