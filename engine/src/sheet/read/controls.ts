// Check boxes, option buttons and drop-downs, which Excel keeps in VML. That is often not well-formed XML.
import { COLUMN_COUNT, ROW_COUNT } from '../model/address';
import type { Control, Drawing, Marker } from '../model/drawing';
import { toNumber } from './attributes';
import { WHOLE_SHARE } from './drawings';
import { decodeEntities } from './scanner';

const TYPES: Control['type'][] = ['Checkbox', 'Radio', 'Drop'];
const POINTS_PER_PIXEL = 0.75;

export function readControls(vml: string): Drawing[] {
  return vml.split(/<\w+:shape\b/).flatMap((shape) => {
    const type = TYPES.find((one) => shape.includes(`ObjectType="${one}"`));
    if (!type || /visibility:\s*hidden/.test(shape)) return [];
    const anchor = textOf(shape, 'Anchor')
      .split(',')
      .map((number) => Math.max(0, Math.floor(toNumber(number) ?? 0)));
    const content: Control = {
      kind: 'control',
      type,
      caption: textOf(shape, 'textbox'),
      state: toNumber(textOf(shape, type === 'Drop' ? 'Sel' : 'Checked')) ?? 0,
      link: textOf(shape, 'FmlaLink'),
      choices: textOf(shape, 'FmlaRange'),
    };
    return { from: markerOf(anchor), extent: markerOf(anchor.slice(4)), share: WHOLE_SHARE, content };
  });
}

function textOf(shape: string, name: string): string {
  const [, markup = ''] = shape.split(new RegExp(`</?\\w+:${name}\\b[^<>/]*>`));
  return decodeEntities(markup.replace(/<[^<>]*>/g, '').replace(/\s+/g, ' ')).trim();
}

function markerOf([column = 0, x = 0, row = 0, y = 0]: number[]): Marker {
  return {
    row: Math.min(ROW_COUNT - 1, row),
    column: Math.min(COLUMN_COUNT - 1, column),
    x: x * POINTS_PER_PIXEL,
    y: y * POINTS_PER_PIXEL,
  };
}
