import type { ModelFinding } from '../relay/ai-results';
import type { Call, Engine } from './define';
import type { DocumentFile } from './files';
import type { TextLocation } from './paragraphs';

export type CheckRule =
  'gap' | 'repeat' | 'order' | 'noTarget' | 'noSource' | 'neverCited' | 'differsFromTable';

/** What a rule on the device has found. The app words it, from `rule` and `details`. */
export interface RuleFinding {
  type: ModelFinding['type'];
  rule: CheckRule;
  details: Record<string, string>;
  location: TextLocation;
  /** The words at that location which the finding is about. */
  quote: string;
}

export interface Rewording {
  original: string;
  proposed: string;
}

export interface CheckCalls {
  applyRules: Call<{ file: DocumentFile }, RuleFinding[]>;
  /** Tells for each rewording whether it changes a number, its unit or a month. */
  compareNumbers: Call<{ rewordings: Rewording[] }, boolean[]>;
}

export const checkEngine: Engine<CheckCalls> = { name: 'check', runsIn: 'page' };
