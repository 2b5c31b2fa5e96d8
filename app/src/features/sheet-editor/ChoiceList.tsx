import type { ActiveCell } from '@folio/contract/engine/sheet-editor';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandSheet } from '../../ui/CommandSheet';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

const MAX_SHORT_LIST = 30;

interface ChoiceListProps {
  cell: ActiveCell;
  onChoose: (input: string) => void;
  onClose: () => void;
}

/** The values that a cell's validation list offers. */
export function ChoiceList({ cell, onChoose, onClose }: ChoiceListProps): ReactNode {
  const title = useTranslation().t('sheetEditor.choose');
  const rows = cell.choices.map(({ label, input }) => ({
    label,
    isOn: input === cell.input,
    onPress: () => {
      onClose();
      onChoose(input);
    },
  }));
  if (rows.length <= MAX_SHORT_LIST) return <CommandSheet title={title} commands={rows} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <FlashList data={rows} renderItem={({ item }) => <Row {...item} />} />
    </Sheet>
  );
}
