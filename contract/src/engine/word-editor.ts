import type { Call, Engine, EngineEvent, NoParams } from './define';
import type { EditorCalls } from './editor';
import type { PictureSource } from './files';
import type { FindState, Passage } from './viewer';

export const TEXT_SWITCHES = ['bold', 'italic', 'underline', 'strike', 'superscript', 'subscript'] as const;
export type TextSwitch = (typeof TEXT_SWITCHES)[number];
export type Alignment = 'left' | 'center' | 'right' | 'justify';
export type ListKind = 'bullets' | 'numbers';
export type TableChange =
  'rowAbove' | 'rowBelow' | 'columnBefore' | 'columnAfter' | 'removeRow' | 'removeColumn' | 'removeTable';

/** Things in a line that are kept or removed only as a whole. */
export type ItemKind =
  | 'picture'
  | 'chart'
  | 'diagram'
  | 'textBox'
  | 'shape'
  | 'object'
  | 'equation'
  | 'field'
  | 'symbol'
  | 'footnote'
  | 'endnote'
  | 'noteNumber'
  | 'comment'
  | 'deletion'
  | 'pageBreak'
  | 'columnBreak';

export type LockedKind = ItemKind | 'sectionBreak';

/** Word knows only these colours for highlighting, by name. */
export const HIGHLIGHTS = {
  yellow: '#FFFF00',
  green: '#00FF00',
  cyan: '#00FFFF',
  magenta: '#FF00FF',
  red: '#FF0000',
  lightGray: '#C0C0C0',
  blue: '#0000FF',
  darkBlue: '#000080',
  darkCyan: '#008080',
  darkGreen: '#008000',
  darkMagenta: '#800080',
  darkRed: '#800000',
  darkYellow: '#808000',
  darkGray: '#808080',
  black: '#000000',
  white: '#FFFFFF',
} as const;

export interface Spacing {
  /** As a multiple of single spacing. */
  line: number;
  /** In points. */
  before: number;
  after: number;
}

/** Each acts on the selection. Colours are written like "#C00000", and `null` takes one off. */
export type WordCommand =
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'pageBreak' | 'remove' }
  | { type: 'toggle'; which: TextSwitch }
  | { type: 'font'; name: string }
  | { type: 'size'; points: number }
  | { type: 'color' | 'highlight'; color: string | null }
  | { type: 'style'; id: string }
  | { type: 'align'; to: Alignment }
  | { type: 'indent'; step: 1 | -1 }
  | { type: 'spacing'; which: keyof Spacing; amount: number }
  | { type: 'list'; kind: ListKind }
  | { type: 'link'; url: string | null }
  | { type: 'insertTable'; rows: number; columns: number }
  | { type: 'table'; change: TableChange }
  | { type: 'pictureWidth'; percent: number }
  | { type: 'goTo'; text: SideText };

/** How the selection looks, with all that it inherits. */
export interface WordSelection {
  switchedOn: TextSwitch[];
  font: string;
  points: number;
  color: string | null;
  highlight: string | null;
  styleId?: string;
  alignment: Alignment;
  spacing: Spacing;
  list?: ListKind;
  link?: string;
  isInTable: boolean;
  canBreakPage: boolean;
  /** Set if just one locked item is selected. */
  item?: LockedKind;
  /** A selected picture's width as a share of the text's. */
  picturePercent?: number;
  canUndo: boolean;
  canRedo: boolean;
}

export interface WordChoices {
  /** Built-in styles have English names in every language of Word, like "heading 1". */
  styles: { id: string; name: string }[];
  fonts: string[];
  /** The kinds of text that follow the body in the editor. */
  sideTexts: SideText[];
}

export type SideText = 'footnote' | 'endnote' | 'header' | 'footer';

export interface WordEditorCalls extends EditorCalls {
  run: Call<WordCommand>;
  /** Gives the text the keyboard, or takes it away. The selection stays either way. */
  setTyping: Call<{ isTyping: boolean }>;
  choices: Call<NoParams, WordChoices>;
  /** Puts a picture at the cursor, or with `below` into a paragraph of its own after the selected one. */
  insertPicture: Call<{
    picture: PictureSource;
    below?: boolean;
    description?: string;
    aiGenerated?: boolean;
  }>;
  /** The selected text, or else that of the paragraph with the cursor. */
  selectedText: Call<NoParams, string>;
  reveal: Call<Passage>;
  /** Goes by the page marks that Word saved. */
  goToPage: Call<{ page: number }>;
  find: Call<{ query: string }, FindState>;
  /** An exact search tells capitals, accents and hyphens apart. */
  searchExactly: Call<{ exact: boolean }>;
  findNext: Call<{ step: 1 | -1 }, FindState>;
  /** Replaces the first match from the selection on, or all of them. */
  replace: Call<{ query: string; exact: boolean; text: string; all: boolean }>;
}

export const wordEditorEngine: Engine<WordEditorCalls> = { name: 'word-editor', runsIn: 'page' };

export const wordSelectionChanged: EngineEvent<WordSelection> = { name: 'wordSelectionChanged' };
