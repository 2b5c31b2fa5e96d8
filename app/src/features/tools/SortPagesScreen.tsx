import { pdfToolsEngine, type SortedPage } from '@folio/contract/engine/pdf-tools';
import { useMutation } from '@tanstack/react-query';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { useDocument } from '../../documents/use-documents';
import { useLeaveGuard } from '../../editing/use-leave-guard';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import { showResults, type ScreenProps } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { Chips } from '../../ui/Choices';
import { moved, toggled } from '../../ui/list-edits';
import { SaveButton } from '../../ui/SaveButton';
import { Screen } from '../../ui/Screen';
import { SortableGrid } from '../../ui/SortableGrid';
import { isOriginalOrder, originalOrder } from './page-order';
import { PageTile } from './PageTile';
import { runTool } from './run-tool';
import { SortPagesToolbar } from './SortPagesToolbar';

/** A grid that can be dragged draws all its tiles, so a long document is shown a section at a time. */
const PAGES_PER_SECTION = 60;

function sectionsOf(pageCount: number): { value: number; label: string }[] {
  return Array.from({ length: Math.ceil(pageCount / PAGES_PER_SECTION) }, (_, index) => {
    const start = index * PAGES_PER_SECTION;
    return { value: start, label: `${start + 1}–${Math.min(pageCount, start + PAGES_PER_SECTION)}` };
  });
}

function saveOrder(folio: Folio, document: Document, pages: SortedPage[]): Promise<Document[] | undefined> {
  const { library, t } = folio;
  return runTool(folio, document, {
    kind: 'sortPages',
    title: t('editing.saving'),
    params: { pages },
    work: async (file, { call, out }) => [
      {
        name: library.nameForCopy(document, t('editing.copyLabel')),
        file: await call(pdfToolsEngine, 'sortPages', { file, pages, out }),
      },
    ],
  });
}

export function SortPagesScreen({ route, navigation }: ScreenProps<'SortPages'>): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const document = useDocument(route.params.documentId);
  const { pageCount = 0 } = document;
  const [history, setHistory] = useState<SortedPage[][]>([]);
  const [selected, setSelected] = useState<number[]>([]);
  const [chosenStart, setChosenStart] = useState(0);
  const pages = history.at(-1) ?? originalOrder(pageCount);
  const sections = sectionsOf(pages.length);
  const start = chosenStart < pages.length ? chosenStart : 0;
  const change = (changed: SortedPage[]): void => setHistory([...history, changed]);

  const {
    data: saved,
    isPending,
    mutateAsync: save,
  } = useMutation({ mutationFn: () => saveOrder(folio, document, pages) });
  const hasChanges = !saved && !isOriginalOrder(pages, pageCount);
  useLeaveGuard(hasChanges, { save: async () => void (await save()) });
  // The copy opens a render later, when the guard no longer holds the screen.
  useEffect(() => saved && showResults(navigation, saved), [saved, navigation]);

  return (
    <Screen
      title={t('pdfTools.sortPages.title')}
      headerActions={
        <>
          <IconButton
            icon={Undo}
            label={t('undo')}
            disabled={history.length === 0}
            onPress={() => setHistory(history.slice(0, -1))}
          />
          <SaveButton disabled={!hasChanges || isPending} onPress={() => folio.attempt(save)} />
        </>
      }
      bottom={<SortPagesToolbar pages={pages} selected={selected} onSelect={setSelected} onChange={change} />}
    >
      {sections.length > 1 && (
        <Chips
          label={t('pdfTools.sortPages.sections')}
          options={sections}
          value={start}
          onChange={setChosenStart}
        />
      )}
      <SortableGrid
        key={start}
        items={pages.slice(start, start + PAGES_PER_SECTION)}
        keyOf={({ page }) => String(page)}
        layout="pages"
        onMove={(from, to) => change(moved(pages, start + from, start + to))}
        hint={t('pdfTools.sortPages.hint')}
        renderItem={(item, index, moves) => (
          <PageTile
            {...item}
            {...moves}
            document={document}
            position={start + index + 1}
            isSelected={selected.includes(item.page)}
            onPress={() => setSelected(toggled(selected, item.page))}
          />
        )}
      />
    </Screen>
  );
}
