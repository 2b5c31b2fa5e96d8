import { cellsSelected, type GridSelection } from '@folio/contract/engine/sheet-grid';
import { viewerEngine } from '@folio/contract/engine/viewer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnginePage } from '../../engine/engine-page';
import { useEngineEvent } from '../../engine/use-engine-event';
import { useFolio } from '../../shell/folio-context';
import { TextButton } from '../../ui/Button';
import { SelectionSummary } from './SelectionSummary';

/** The cells that are selected in the Viewer's grid, with a way to copy them. */
export function ViewerSelection({ page }: { page: EnginePage }): ReactNode {
  const { t } = useTranslation();
  const { services, attempt } = useFolio();
  const [selection, setSelection] = useState<GridSelection | null>(null);
  const [copied, setCopied] = useState<GridSelection>();
  useEngineEvent(page, cellsSelected, setSelection);
  if (!selection) return null;

  const copy = async (): Promise<void> => {
    await services.clipboard.write(await page.call(viewerEngine, 'selectedCells', {}));
    setCopied(selection);
  };
  const label = t(copied === selection ? 'sheetEditor.copied' : 'sheetEditor.copy');
  return (
    <SelectionSummary
      selection={selection}
      action={<TextButton label={label} onPress={() => attempt(copy)} />}
    />
  );
}
