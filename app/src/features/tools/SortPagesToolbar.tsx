import type { SortedPage } from '@folio/contract/engine/pdf-tools';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { number } from 'yup';
import { PromptSheet } from '../../ui/PromptSheet';
import { Toolbar } from '../../ui/Toolbar';
import { movedTo, rotated, without } from './page-order';

interface SortPagesToolbarProps {
  pages: SortedPage[];
  selected: number[];
  onSelect: (selected: number[]) => void;
  onChange: (pages: SortedPage[]) => void;
}

export function SortPagesToolbar({ pages, selected, onSelect, onChange }: SortPagesToolbarProps): ReactNode {
  const { t } = useTranslation();
  const [isMoving, setIsMoving] = useState(false);
  const hasNone = selected.length === 0;
  const hasAll = selected.length === pages.length;

  function moveTo(typed: string): string | undefined {
    const isPosition = number().required().integer().min(1).max(pages.length).isValidSync(Number(typed));
    if (!isPosition) return t('pdfTools.sortPages.badPosition', { last: pages.length });
    onChange(movedTo(pages, selected, Number(typed)));
    setIsMoving(false);
    return undefined;
  }

  function remove(): void {
    onChange(without(pages, selected));
    onSelect([]);
  }

  return (
    <>
      <Toolbar
        commands={[
          {
            icon: CheckCheck,
            label: t('library.selectAll'),
            isOn: hasAll,
            onPress: () => onSelect(hasAll ? [] : pages.map(({ page }) => page)),
          },
          {
            icon: RotateCw,
            label: t('pdfTools.sortPages.rotate'),
            disabled: hasNone,
            onPress: () => onChange(rotated(pages, selected)),
          },
          {
            icon: ArrowLeftRight,
            label: t('pdfTools.sortPages.move'),
            disabled: hasNone || hasAll,
            onPress: () => setIsMoving(true),
          },
          {
            icon: Trash,
            label: t('delete'),
            isDestructive: true,
            disabled: hasNone || hasAll,
            onPress: remove,
          },
        ]}
      />
      {isMoving && (
        <PromptSheet
          title={t('pdfTools.sortPages.move')}
          field={{
            label: t('pdfTools.sortPages.position', { last: pages.length }),
            keyboardType: 'number-pad',
          }}
          submitLabel={t('pdfTools.sortPages.move')}
          onSubmit={moveTo}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
