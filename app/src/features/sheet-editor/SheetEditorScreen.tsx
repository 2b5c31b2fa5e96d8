import { sheetEditorEngine, sheetNameFault } from '@folio/contract/engine/sheet-editor';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDocument } from '../../documents/use-documents';
import { useRetiringBlank } from '../../editing/blank-document';
import { EditorScreen } from '../../editing/EditorScreen';
import { HistoryButtons } from '../../editing/HistoryButtons';
import type { EnginePage } from '../../engine/engine-page';
import { useFind } from '../../engine/use-find';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { Chips } from '../../ui/Choices';
import { FindBar } from '../../ui/FindBar';
import { space } from '../../ui/theme';
import { isFormula } from './entry';
import { FormulaBar } from './FormulaBar';
import { SelectionSummary } from './SelectionSummary';
import { SheetToolbar, type PanelName } from './SheetToolbar';
import { useSheetEditor, type Workbench } from './use-sheet-editor';

const isVisible = ({ isHidden }: { isHidden: boolean }): boolean => !isHidden;

export function SheetEditorScreen({ route }: ScreenProps<'SheetEditor'>): ReactNode {
  const { editor, workbench } = useSheetEditor(useDocument(route.params.documentId));
  const { attempt } = useFolio();
  const isReady = workbench !== undefined;
  useRetiringBlank(route.params.documentId, sheetEditorEngine, route.params.isNew);

  const showViewedSheet = useEffectEvent(() => {
    const viewed = workbench?.state.sheets.filter(isVisible)[(route.params.page ?? 0) - 1];
    if (viewed) attempt(() => workbench.call('select', { sheet: viewed.index }));
  });
  useEffect(() => showViewedSheet(), [isReady]);

  return (
    <EditorScreen
      editor={editor}
      headerActions={workbench && <History workbench={workbench} />}
      overlay={workbench && !workbench.entry && <SelectionSummary selection={workbench.state.selection} />}
    >
      {workbench && <Bars page={editor.surface.page} workbench={workbench} />}
    </EditorScreen>
  );
}

function History({ workbench: { state, entry, call } }: { workbench: Workbench }): ReactNode {
  const { attempt } = useFolio();
  const isTyping = entry !== undefined;
  return (
    <HistoryButtons
      canUndo={!isTyping && state.canUndo}
      canRedo={!isTyping && state.canRedo}
      onStep={(step) => attempt(() => call(step, {}))}
    />
  );
}

function Bars({ page, workbench }: { page: EnginePage; workbench: Workbench }): ReactNode {
  const [isFinding, setIsFinding] = useState(false);
  const [panel, setPanel] = useState<PanelName>();
  const { entry, state } = workbench;
  if (isFinding) return <Find page={page} onClose={() => setIsFinding(false)} />;
  // A formula can take cells from another sheet.
  const showsTabs = entry ? isFormula(entry) && state.sheets.filter(isVisible).length > 1 : !panel;
  return (
    <>
      {showsTabs && <Tabs workbench={workbench} onFind={() => setIsFinding(true)} />}
      <FormulaBar page={page} workbench={workbench} />
      {!entry && <SheetToolbar workbench={workbench} panel={panel} onShowPanel={setPanel} />}
    </>
  );
}

function Tabs({
  workbench: { state, entry, call, edit },
  onFind,
}: {
  workbench: Workbench;
  onFind: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();

  function addSheet(): void {
    const nameFor = (number: number): string => t('sheetEditor.sheetName', { number });
    const names = state.sheets.map(({ name }) => name);
    let number = names.length + 1;
    while (sheetNameFault(nameFor(number), names)) number++;
    edit({ kind: 'addSheet', name: nameFor(number) });
  }

  return (
    <View style={styles.tabs}>
      <View style={styles.chips}>
        <Chips
          label={t('viewer.sheets')}
          options={state.sheets.filter(isVisible).map(({ name, index }) => ({ label: name, value: index }))}
          value={state.range.sheet}
          onChange={(sheet) => attempt(() => call('select', { sheet }))}
        />
      </View>
      {!entry && <IconButton icon={Plus} label={t('sheetEditor.addSheet')} onPress={addSheet} />}
      {!entry && <IconButton icon={Search} label={t('find.label')} onPress={onFind} />}
    </View>
  );
}

function Find({ page, onClose }: { page: EnginePage; onClose: () => void }): ReactNode {
  const find = useFind(page, sheetEditorEngine);
  return <FindBar {...find} onClose={onClose} />;
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', alignItems: 'center', paddingRight: space.s },
  chips: { flex: 1 },
});
