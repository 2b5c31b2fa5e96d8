import type { AiResult } from '../relay/ai-results';
import type { Call, Engine } from './define';
import type { OutputFolder, WrittenDocument } from './files';
import type { Appearance } from './surface';

export type Diagram = AiResult<'diagram'>;

/** `label` says that AI made it, and is part of the picture. */
export interface LabelledDiagram {
  diagram: Diagram;
  label: string;
}

export interface DiagramCalls {
  /** Fills a surface with the diagram, to be zoomed. */
  show: Call<LabelledDiagram & { appearance: Appearance }>;
  writePng: Call<LabelledDiagram & { out: OutputFolder }, WrittenDocument>;
  toDataUri: Call<LabelledDiagram, string>;
}

export const diagramEngine: Engine<DiagramCalls> = { name: 'diagram', runsIn: 'page' };
