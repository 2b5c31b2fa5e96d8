import { HIGHLIGHTS, TEXT_SWITCHES, type WordCommand } from '@folio/contract/engine/word-editor';
import fc from 'fast-check';
import { clearSelection } from '../../engine/src/word/editing/clear';
import { copySelection, paste } from '../../engine/src/word/editing/clipboard';
import { describeChoices } from '../../engine/src/word/editing/describe';
import type { WordEditor } from '../../engine/src/word/editing/editor';
import { insertPicture } from '../../engine/src/word/editing/insert';
import { paragraphsBetween, topBlocksOf } from '../../engine/src/word/editing/schema';
import { Search } from '../../engine/src/word/editing/search';
import { breakLine, pressDelete, pressEnter, typeText } from '../../engine/src/word/editing/typing';
import { act, selectNode, smallPicture, type Action } from './word-editor';

type Pick = <const T>(choices: readonly T[]) => T;

const upTo = (most: number) => Array.from({ length: most + 1 }, (_, index) => index);

/** Scrolls somewhere, and puts the cursor there or selects up to a few paragraphs. */
function moveSelection(editor: WordEditor, pick: Pick) {
  const { folding } = editor;
  editor.refold((tr) => folding.fold(tr, folding.foldable(tr)));
  const scrolledTo = pick(topBlocksOf(editor.state.doc));
  editor.refold((tr) => folding.unfold(tr, ({ at }) => at === scrolledTo.at));

  const { doc } = editor.state;
  const paragraphs = paragraphsBetween(doc, 0, doc.content.size);
  const first = pick(upTo(paragraphs.length - 1));
  const placeIn = (index: number) => {
    const { node, at } = paragraphs[Math.min(index, paragraphs.length - 1)];
    return at + 1 + pick([0, node.content.size, pick(upTo(node.content.size))]);
  };
  const from = placeIn(first);
  editor.select(from, pick([from, from, placeIn(first), placeIn(first + pick([1, 2, 6]))]));
}

function selectAnItem(editor: WordEditor, pick: Pick) {
  const items: number[] = [];
  editor.state.doc.descendants((node, at) => void (node.type.name === 'item' && items.push(at)));
  if (items.length > 0) selectNode(editor, pick(items));
}

function commands(editor: WordEditor, pick: Pick): WordCommand[] {
  return [
    { type: 'undo' },
    { type: 'redo' },
    { type: pick(['pageBreak', 'remove']) },
    { type: 'toggle', which: pick(TEXT_SWITCHES) },
    { type: 'font', name: 'Georgia' },
    { type: 'size', points: pick([8, 10.5, 24]) },
    { type: 'color', color: pick(['#C00000', null]) },
    { type: 'highlight', color: pick([HIGHLIGHTS.yellow, null]) },
    { type: 'style', id: pick(describeChoices(editor).styles)?.id ?? 'Normal' },
    { type: 'align', to: pick(['left', 'center', 'right', 'justify']) },
    { type: 'indent', step: pick([1, -1]) },
    { type: 'spacing', which: pick(['line', 'before', 'after']), amount: 2 },
    { type: 'list', kind: pick(['bullets', 'numbers']) },
    { type: 'link', url: pick(['https://example.com/?a=1&b=2', null]) },
    { type: 'insertTable', rows: 2, columns: pick([1, 3]) },
    { type: 'table', change: pick(['rowAbove', 'rowBelow', 'columnBefore', 'columnAfter']) },
    {
      type: 'table',
      change: pick(['removeRow', 'removeColumn', 'removeRow', 'removeColumn', 'removeTable']),
    },
  ];
}

function pasteElsewhere(editor: WordEditor, pick: Pick) {
  const copied = copySelection(editor);
  if (pick([true, false])) editor.edit(clearSelection);
  moveSelection(editor, pick);
  editor.edit(paste(copied));
}

/** Does what a restless user might: every command and key, at places that the seed decides. */
export function editAtRandom(editor: WordEditor, seed: number, steps: number) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: steps * 60 });
  const pick: Pick = (choices) => choices[numbers.pop()! % choices.length];

  for (let step = 0; step < steps; step++) {
    if (pick([true, true, false])) moveSelection(editor, pick);
    const actions: Action[][] = [
      ...commands(editor, pick).map((command) => [command]),
      [typeText(pick(['word', ' <&> "ü" ', 'one\ntwo\tthree']))],
      [pressEnter],
      [breakLine],
      [pressDelete(-1), pressDelete(-1)],
      [pressDelete(1)],
      [insertPicture(smallPicture, pick([true, false]))],
      [{ move: () => selectAnItem(editor, pick) }, { type: 'pictureWidth', percent: 30 }],
      [{ move: () => pasteElsewhere(editor, pick) }],
      [{ move: () => pasteElsewhere(editor, pick) }],
      [{ move: () => new Search(editor, pick(['word', 'will'])).replaceAll(pick(['', 'shall'])) }],
    ];
    act(editor, ...pick(actions));
  }
  editor.state.doc.check();
  return editor;
}
