import type { Alignment, Spacing } from '@folio/contract/engine/word-editor';
import type { Transaction } from 'prosemirror-state';
import { sideNames } from '../build/elements';
import { listItemXml } from '../build/lists';
import { isOn, parseFormat, pointsOf, twips, type Format } from '../format';
import { LEVEL_COUNT, type ListPlace } from '../numbering';
import { withProperties, type PropertyChanges } from '../properties';
import type { Edit, WordEditor } from './editor';
import { paragraphFormatAt } from './formats';
import { paragraphOf, paragraphsBetween, type Located } from './schema';

export const SINGLE_LINE_POINTS = 12;
const INDENT_STEP_POINTS = 36;
const MAX_INDENT_POINTS = 360;

/** A selection that ends at the very start of a paragraph does not mean that paragraph. */
export function selectedParagraphs({ doc, selection: { from, to } }: Transaction): Located[] {
  return paragraphsBetween(doc, from, to).filter(({ at }, index) => index === 0 || at + 1 < to);
}

type ChangesFor = (
  paragraph: { properties: string; own: Format; inEffect: Format },
  editor: WordEditor,
) => PropertyChanges;

export const formatParagraphs =
  (changesFor: ChangesFor): Edit =>
  (tr, editor) => {
    const { storedMarks } = tr;
    for (const { node, at } of selectedParagraphs(tr)) {
      const { properties } = paragraphOf(node);
      const inEffect = paragraphFormatAt(editor.looks, tr.doc.resolve(at + 1));
      const changed = withProperties(
        'pPr',
        properties,
        changesFor({ properties, own: parseFormat(properties), inEffect }, editor),
      );
      if (changed !== properties) tr.setNodeAttribute(at, 'properties', changed);
    }
    tr.setStoredMarks(storedMarks);
  };

/** As in Word, the style's own layout takes the place of what was set by hand. */
export const setStyle = (id: string): Edit =>
  formatParagraphs((_, { word }) => ({
    pStyle: word.styles.find('paragraph', id)?.isDefault ? undefined : { val: id },
    numPr: undefined,
    ind: undefined,
    spacing: undefined,
    jc: undefined,
    outlineLvl: undefined,
  }));

/** In right-to-left text, Word's "left" is the line's start, which is on the right. */
export function alignmentOf({ jc, bidi }: Format): Alignment {
  const value = jc?.val ?? 'start';
  if (value === 'center') return 'center';
  if (!['left', 'start', 'right', 'end'].includes(value)) return 'justify';
  return ['left', 'start'].includes(value) === isOn(bidi) ? 'right' : 'left';
}

export const align = (to: Alignment): Edit =>
  formatParagraphs(({ inEffect }, { word }) => {
    const { start, end } = sideNames(word.isStrict);
    const [left, right] = isOn(inEffect.bidi) ? [end, start] : [start, end];
    return { jc: { val: { left, right, center: 'center', justify: 'both' }[to] } };
  });

export const setSpacing = (which: keyof Spacing, amount: number): Edit =>
  formatParagraphs(({ own }) => {
    const changes =
      which === 'line'
        ? { line: twips(amount * SINGLE_LINE_POINTS), lineRule: 'auto' }
        : { [which]: twips(amount), [`${which}Lines`]: undefined, [`${which}Autospacing`]: '0' };
    return { spacing: { ...own.spacing, ...changes } };
  });

/** Moves a list's item by a level, and any other paragraph by half an inch. */
export const indent = (step: 1 | -1): Edit =>
  formatParagraphs(({ properties, own, inEffect: { ind } }, { word }) => {
    const place = word.numbering.placeOf(properties);
    if (place) return moveInList(place, step);
    const present = pointsOf(ind?.left ?? ind?.start) ?? 0;
    const points = Math.min(MAX_INDENT_POINTS, Math.max(0, present + step * INDENT_STEP_POINTS));
    const others = {
      ...own.ind,
      left: undefined,
      start: undefined,
      leftChars: undefined,
      startChars: undefined,
    };
    return points === present ? {} : { ind: { ...others, [sideNames(word.isStrict).start]: twips(points) } };
  });

function moveInList({ listId, list, depth }: ListPlace, step: number): PropertyChanges {
  if (depth + step < 0 || depth + step >= LEVEL_COUNT) return {};
  // The levels of numbered headings each have their own style.
  const pStyle = list.levels[depth + step]?.settings.pStyle;
  return { numPr: listItemXml(listId, depth + step), ind: undefined, ...(pStyle && { pStyle }) };
}
