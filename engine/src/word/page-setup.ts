import { parsePart } from '../ooxml/xml';
import { A4 } from '../pages/paper';
import type { Size } from '../pages/source';
import type { WordDocument } from './document';
import { pointsOf, readFormat } from './format';
import { outline } from './outline';

const USUAL_MARGIN_POINTS = 72;
const NARROWEST_TEXT_POINTS = 36;

/** In points. */
export interface PageSetup extends Size {
  margins: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

/** The paper of the last section. */
export function pageSetupOf({ body: { part, element, stretches } }: WordDocument): PageSetup {
  const afterText = { ...element, contentStart: stretches.at(-1)?.end ?? element.contentStart };
  const section = outline(part.source, afterText).find(({ name }) => name === 'sectPr');
  const { pgSz, pgMar } = readFormat(section && parsePart(part.source.slice(section.start, section.end)));
  const margin = (side: string): number => pointsOf(pgMar?.[side]) ?? USUAL_MARGIN_POINTS;
  return {
    width: pointsOf(pgSz?.w) || A4.width,
    height: pointsOf(pgSz?.h) || A4.height,
    margins: { top: margin('top'), right: margin('right'), bottom: margin('bottom'), left: margin('left') },
  };
}

/** The width of a line in the last section, in points. */
export function textWidthOf(word: WordDocument): number {
  const { width, margins } = pageSetupOf(word);
  return Math.max(NARROWEST_TEXT_POINTS, width - margins.left - margins.right);
}
