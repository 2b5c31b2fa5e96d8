import type { Call, Engine, EngineEvent, NoParams } from './define';
import type { EditorCalls } from './editor';

export type ToolName =
  'select' | 'pen' | 'eraser' | 'highlight' | 'text' | 'tick' | 'cross' | 'date' | 'blackOut';

/** What one finger does on the page. */
export interface AnnotateTool {
  name: ToolName;
  color: string;
  /** The pen's, in points. */
  width: number;
}

export interface FormField {
  /** Its full name in the file. */
  name: string;
  /** Empty where the form gives it no name that people could read. */
  label: string;
  kind: 'text' | 'choice' | 'checkbox' | 'radio';
  /** The text as one item, or the values of the options that are on. */
  value: string[];
  options: { value: string; label: string }[];
  /** True of text fields, and of choices that take an answer of the user's own. */
  takesText: boolean;
  takesSeveral: boolean;
  isMultiline: boolean;
  maxLength?: number;
}

/** What is selected: something that the user has put on a page, or a field of the form. */
export type Focus =
  | { kind: 'mark'; id: number; color?: string; text?: string; isHighlight: boolean }
  | { kind: 'field'; id: string; field: FormField; hasPrevious: boolean; hasNext: boolean };

export interface AnnotateState {
  canUndo: boolean;
  canRedo: boolean;
  hasFields: boolean;
  /** Whether the copy would hold fields or a signature that its recipient could change. */
  canFlatten: boolean;
  focus?: Focus;
}

export interface AnnotateCalls extends EditorCalls {
  setTool: Call<AnnotateTool>;
  /** From 1. */
  goToPage: Call<{ page: number }>;
  /** These two put their mark in the middle of the screen, and select it. */
  placeSignature: Call<{ svgPath: string; color: string }>;
  placePicture: Call<{ dataUri: string; aiGenerated: boolean }>;
  /** Goes to the next field or the one before. With none selected, it starts at the page on the screen. */
  stepToField: Call<{ step: 1 | -1 }>;
  /** A keyboard can send its last correction after something else has been selected, so text names its place. */
  setText: Call<{ id: Focus['id']; text: string }>;
  /** These work on what is selected. */
  toggleOption: Call<{ value: string }>;
  recolor: Call<{ color: string }>;
  resize: Call<{ factor: number }>;
  remove: Call<NoParams>;
  deselect: Call<NoParams>;
  undo: Call<NoParams>;
  redo: Call<NoParams>;
  /** Whether `saveCopy` makes fields and marks a fixed part of their pages. */
  setFlattening: Call<{ flattens: boolean }>;
}

export const annotateEngine: Engine<AnnotateCalls> = { name: 'annotate', runsIn: 'page' };

export const annotateChanged: EngineEvent<AnnotateState> = { name: 'annotateChanged' };
