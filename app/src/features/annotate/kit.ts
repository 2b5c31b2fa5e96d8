import type { AnnotateTool, ToolName } from '@folio/contract/engine/annotate';

// These go onto paper, so they are the same in both themes.
export const INKS = { black: '#000000', blue: '#1A3FB0', red: '#C62828', green: '#1B7A3C' };
export const MARKERS = { yellow: '#FFEB3B', green: '#A5F2A0', blue: '#A6DEFF', pink: '#FFB3DA' };
export const PEN_WIDTHS = { thin: 1, medium: 2, thick: 4.5 };

/** The tool in the user's hand, and what was last chosen for each. */
export interface Kit {
  tool: ToolName;
  ink: string;
  marker: string;
  penWidth: number;
}

export const FIRST_KIT: Kit = {
  tool: 'select',
  ink: INKS.blue,
  marker: MARKERS.yellow,
  penWidth: PEN_WIDTHS.medium,
};

export function toolOf({ tool, ink, marker, penWidth }: Kit): AnnotateTool {
  return { name: tool, color: tool === 'highlight' ? marker : ink, width: penWidth };
}
