import { closeHistory, history, isHistoryTransaction, undoDepth } from 'prosemirror-history';
import type { Node, ResolvedPos } from 'prosemirror-model';
import { EditorState, Selection, TextSelection, type Transaction } from 'prosemirror-state';
import { ReplaceStep } from 'prosemirror-transform';
import type { NewPicture } from '../../ooxml/prepare-picture';
import { listXml, type NewList } from '../build/lists';
import type { Story, WordDocument } from '../document';
import { parseFragment } from '../excerpt';
import type { Looks } from '../look/looks';
import { Folding } from './folding';
import { shareContainer, storyIndexOf, topBlocksOf } from './schema';
import { changeOf, settle } from './settle';
import { prepareTyping } from './typing-look';

/** What edits have added that the file holds outside its text. */
interface Additions {
  lists: NewList[];
  /** By the id that stands in their XML until they are saved. */
  pictures: Map<string, NewPicture & { aiGenerated?: boolean }>;
}

/** One change to the document, made on a transaction. */
export type Edit = (tr: Transaction, editor: WordEditor) => void;

/** A Word file being edited. It needs no screen. */
export class WordEditor {
  readonly word: WordDocument;
  readonly folding: Folding;
  readonly additions: Additions = { lists: [], pictures: new Map() };
  state: EditorState;
  /** Hears of the transactions that made a new state. */
  onChange?: (transactions: Transaction[]) => void;
  private untold: Transaction[] = [];

  /** `restored` is unsaved work from a draft. */
  constructor(
    readonly looks: Looks,
    private readonly restored?: { doc: Node; cursor: number },
  ) {
    this.word = looks.word;
    this.folding = new Folding(looks.word);
    const { tr } = EditorState.create({ doc: restored?.doc ?? this.folding.foldedDocument() });
    const blocks = topBlocksOf(tr.doc);
    this.folding.unfold(tr, ({ at }) => at === blocks[0]?.at || at === blocks.at(-1)?.at);
    const $cursor = tr.doc.resolve(tr.mapping.map(restored?.cursor ?? 0));
    const selection = Selection.findFrom($cursor, 1, true) ?? Selection.near($cursor);
    // With a limit, undoing everything would not always lead back to the file as it was.
    this.state = EditorState.create({ doc: tr.doc, selection, plugins: [history({ depth: Infinity })] });
  }

  get hasChanges(): boolean {
    return this.restored !== undefined || undoDepth(this.state) > 0;
  }

  /** A transaction, not to be applied, whose document has all that is unchanged folded. */
  foldedUp(): Transaction {
    const { tr } = this.state;
    this.folding.fold(tr, this.folding.foldable(tr, { evenPinned: true }));
    return tr;
  }

  storyOf(node: Node): Story {
    return this.word.stories[storyIndexOf(node)] ?? this.word.body;
  }

  storyAt($pos: ResolvedPos): Story {
    return $pos.depth > 0 ? this.storyOf($pos.node(1)) : this.word.body;
  }

  addList(list: NewList): void {
    const { definition, instance } = listXml(list, this.word.isStrict);
    this.word.numbering.add(parseFragment(definition + instance));
    this.additions.lists.push(list);
  }

  /** Every change goes through here, whether it comes from the keyboard or from a command. */
  readonly dispatch = (tr: Transaction): void => {
    if (isHistoryTransaction(tr)) {
      this.apply(tr);
    } else if (!joinsContainers(tr)) {
      const change = changeOf(tr);
      if (change) this.folding.pin(tr.before, change.from, change.oldTo);
      if (change) settle(tr, change, this.word.styles);
      prepareTyping(tr, this.word.styles);
      this.apply(tr);
    }
    this.tell();
  };

  /** Makes an edit on the selection as one step of Undo. */
  edit(edit: Edit): void {
    this.applyFolding((tr) => this.folding.unfoldSelection(tr));
    const tr = closeHistory(this.state.tr);
    if (tr.selection.$from.depth === 0)
      tr.setSelection(TextSelection.between(tr.selection.$from, tr.selection.$to));
    edit(tr, this);
    this.dispatch(tr.scrollIntoView());
  }

  select(from: number, to = from): void {
    this.dispatch(this.state.tr.setSelection(TextSelection.create(this.state.doc, from, to)));
  }

  /** Folds or unfolds, which is no edit. */
  refold(change: (tr: Transaction) => void): void {
    this.applyFolding(change);
    if (this.untold.length > 0) this.tell();
  }

  private applyFolding(change: (tr: Transaction) => void): void {
    const { tr, storedMarks } = this.state;
    change(tr);
    if (tr.docChanged) this.apply(tr.setMeta('addToHistory', false).setStoredMarks(storedMarks));
  }

  private apply(tr: Transaction): void {
    this.state = this.state.apply(tr);
    this.untold.push(tr);
  }

  private tell(): void {
    const transactions = this.untold;
    this.untold = [];
    this.onChange?.(transactions);
  }
}

/** The browser's own editing could run two cells into one. Ours never does. */
function joinsContainers({ steps, docs }: Transaction): boolean {
  return steps.some((step, index) => {
    const doc = docs[index];
    return (
      doc && step instanceof ReplaceStep && !shareContainer(doc.resolve(step.from), doc.resolve(step.to))
    );
  });
}
