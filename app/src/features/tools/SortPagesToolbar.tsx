import type { SortedPage } from '@folio/contract/engine/pdf-tools';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CheckCheck from 'lucide-react-native/icons/check-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageNumberSheet } from '../../ui/PageNumberSheet';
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
        <PageNumberSheet
          title={t('pdfTools.sortPages.move')}
          label={t('pdfTools.sortPages.position', { last: pages.length })}
          submitLabel={t('pdfTools.sortPages.move')}
          pageCount={pages.length}
          onSubmit={(position) => onChange(movedTo(pages, selected, position))}
          onClose={() => setIsMoving(false)}
        />
      )}
    </>
  );
}
