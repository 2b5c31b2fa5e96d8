import { cellsTouched } from '@folio/contract/engine/sheet-editor';
import { useRef, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import type { EnginePage } from '../../engine/engine-page';
import { useEngineEvent } from '../../engine/use-engine-event';
import { useFolio } from '../../shell/folio-context';
import { useIsSheetOpen } from '../../ui/Sheet';
import { useBackButton } from '../../ui/use-back-button';
import { entryFor, isFormula, withReference, type Entry } from './entry';
import type { Workbench } from './use-sheet-editor';

export interface Typing {
  field: RefObject<TextInput | null>;
  /** Starts an entry if there is none. */
  change: (change: (entry: Entry) => Entry) => void;
  onBlur: () => void;
  confirm: () => void;
  confirmAndGoDown: () => void;
  cancel: () => void;
}

/** When typing starts and ends. Only Enter, the tick, Save and a tap on another cell commit; losing focus never does. */
export function useTyping(page: EnginePage, { state, call, entry, setEntry, commit }: Workbench): Typing {
  const { attempt } = useFolio();
  const isSheetOpen = useIsSheetOpen();
  const field = useRef<TextInput>(null);
  const isStopping = useRef(false);

  function stop(): void {
    isStopping.current = true;
    setEntry(undefined);
    field.current?.blur();
  }

  async function typeIntoSelection(): Promise<void> {
    const now = await call('state', {});
    if (now.cell.lock) return stop();
    setEntry(entryFor(now));
    field.current?.focus();
  }

  function commitAnd(next: (committed: Entry) => Promise<void>): void {
    if (entry) attempt(() => commit().then(() => next(entry)));
  }

  async function returnToCell({ range }: Entry): Promise<void> {
    stop();
    await call('select', range);
  }

  useEngineEvent(page, cellsTouched, (touched) => {
    const continued = entry && withReference(entry, touched);
    if (continued) setEntry(continued);
    if (continued || touched.isRepeated) field.current?.focus();
    else commitAnd(typeIntoSelection);
  });
  useBackButton(entry && entry.text === entry.original ? stop : undefined);

  return {
    field,
    change: (change) => {
      isStopping.current = false;
      setEntry((current) => change(current ?? entryFor(state)));
    },
    // A touch on the grid takes the focus away, and the keyboard has to stay for the rest of the formula.
    onBlur: () => {
      if (entry && isFormula(entry) && !isStopping.current && !isSheetOpen) field.current?.focus();
    },
    confirm: () => commitAnd(returnToCell),
    confirmAndGoDown: () => commitAnd(({ range }) => call('selectBelow', range).then(typeIntoSelection)),
    cancel: () => entry && attempt(() => returnToCell(entry)),
  };
}
