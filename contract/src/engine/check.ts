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

export interface CheckCalls {
  applyRules: Call<{ file: DocumentFile }, RuleFinding[]>;
}

export const checkEngine: Engine<CheckCalls> = { name: 'check', runsIn: 'page' };
