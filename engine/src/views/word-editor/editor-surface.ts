import { edited } from '@folio/contract/engine/editor';
import type { Appearance } from '@folio/contract/engine/surface';
import { wordSelectionChanged } from '@folio/contract/engine/word-editor';
import { WORD_LABELS } from '@folio/contract/engine/word-labels';
import type { Transaction } from 'prosemirror-state';
import { EditorView } from 'prosemirror-view';
import proseMirrorStyles from 'prosemirror-view/style/prosemirror.css';
import type { CallContext } from '../../page/context';
import { describeSelection } from '../../word/editing/describe';
import type { WordEditor } from '../../word/editing/editor';
import { Search } from '../../word/editing/search';
import { keepFontsInstalled } from '../reading/fonts-in-use';
import { ItemPainter } from '../reading/item-painter';
import { Paper } from '../reading/paper';
import { addStyles, createSurface } from '../surface';
import { Decorations } from './decorations';
import styles from './editor.css';
import { editorInput } from './input';
import { editorViews } from './node-views';
import { foldAroundScreen } from './window';

/** The cursor keeps this far from the edges of the screen. */
const CURSOR_MARGIN_PX = 56;

/** A `WordEditor` on the screen. It tells the app of each edit and of the selection's look. */
export class EditorSurface {
  private readonly paper: Paper;
  private readonly view: EditorView;
  private readonly decorations: Decorations;
  private lastReport = '';

  constructor(
    readonly editor: WordEditor,
    private readonly context: CallContext,
    appearance: Appearance,
  ) {
    const labels = WORD_LABELS[appearance.language];
    const items = new ItemPainter(editor.looks, labels, {
      addedPicture: (id) => editor.additions.pictures.get(id)?.bytes,
    });
    this.paper = new Paper(createSurface(appearance), 'word');
    this.paper.sheet.style.cssText = editor.looks.documentCss();
    this.paper.sheet.classList.add('editable');
    addStyles(proseMirrorStyles + styles);
    this.decorations = new Decorations(editor, labels.comment);
    this.view = new EditorView(this.paper.sheet, {
      state: editor.state,
      dispatchTransaction: editor.dispatch,
      decorations: () => this.decorations.current(),
      attributes: {
        role: 'textbox',
        'aria-multiline': 'true',
        'aria-label': labels.body,
        autocapitalize: 'sentences',
      },
      scrollMargin: CURSOR_MARGIN_PX,
      ...editorViews(editor, items),
      ...editorInput(editor),
    });
    editor.onChange = (transactions) => this.show(transactions);
    this.start();
  }

  private start(): void {
    const { paper, view, context } = this;
    this.showSelection();
    paper.onMove(() => foldAroundScreen(this.editor, view, paper));
    this.keepSelectionUncovered();
    for (const type of ['focus', 'blur'])
      view.dom.addEventListener(type, () => this.markSelection(type === 'blur'));
    this.report();
    keepFontsInstalled(context.assets, paper.sheet);
  }

  get search(): Search {
    return this.decorations.search ?? new Search(this.editor, '');
  }

  set search(search: Search) {
    this.decorations.search = search;
    this.view.updateState(this.editor.state);
  }

  setTyping(isTyping: boolean): void {
    if (isTyping) this.view.focus();
    else this.view.dom.blur();
  }

  /** Scrolls the selection to the upper middle of the screen. */
  showSelection(): void {
    const { editor, view, paper } = this;
    const { node } = view.domAtPos(editor.state.selection.from);
    paper.bringIntoView(
      node instanceof Element ? node : node.parentElement,
      () => view.coordsAtPos(editor.state.selection.from).top,
    );
    foldAroundScreen(editor, view, paper);
  }

  /** The keyboard and the format panels make the page shorter. */
  private keepSelectionUncovered(): void {
    let height = window.innerHeight;
    window.addEventListener('resize', () => {
      const { top, bottom } = this.view.coordsAtPos(this.view.state.selection.from);
      const coveredPx = bottom + CURSOR_MARGIN_PX - window.innerHeight;
      if (top < height && coveredPx > 0) this.paper.scroller.scrollTop += coveredPx;
      height = window.innerHeight;
    });
  }

  private show(transactions: Transaction[]): void {
    const { editor, view, context } = this;
    this.decorations.follow(transactions);
    view.updateState(editor.state);
    if (!view.hasFocus()) this.followSelection(transactions);
    const wasEdited = transactions.some((tr) => tr.docChanged && tr.getMeta('addToHistory') !== false);
    if (wasEdited) context.emit(edited, { hasChanges: editor.hasChanges });
    this.report();
  }

  /** ProseMirror scrolls to a change only while the text has the keyboard. */
  private followSelection(transactions: Transaction[]): void {
    this.markSelection(true);
    if (!transactions.some((tr) => tr.scrolledIntoView)) return;
    const { from, to } = this.view.state.selection;
    if (this.view.coordsAtPos(to).top < 0 || this.view.coordsAtPos(from).bottom > window.innerHeight)
      this.showSelection();
  }

  /** The system hides its selection while a sheet has taken the keyboard away, although commands still act on it. */
  private markSelection(isShown: boolean): void {
    const { from, to } = this.view.state.selection;
    if (!isShown || from === to) return void CSS.highlights.delete('selection');
    const [start, end] = [this.view.domAtPos(from), this.view.domAtPos(to)];
    const range = new StaticRange({
      startContainer: start.node,
      startOffset: start.offset,
      endContainer: end.node,
      endOffset: end.offset,
    });
    CSS.highlights.set('selection', new Highlight(range));
  }

  private report(): void {
    const selection = describeSelection(this.editor);
    const report = JSON.stringify(selection);
    if (report !== this.lastReport) this.context.emit(wordSelectionChanged, selection);
    this.lastReport = report;
  }
}
