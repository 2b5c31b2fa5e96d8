import { escapeXml } from '../../ooxml/xml';
import type { Run } from '../model/cell';
import { CellError, type CellValue } from '../model/values';
import { escapeText } from './markup';

/** A cell's `t` attribute with a space before it, and the elements that hold its value. */
interface CellContent {
  type: string;
  xml: string;
}

export const textXml = (text: string): string => escapeXml(escapeText(text));

const textElement = (text: string): string =>
  /^\s|\s$|\n/.test(text) ? `<t xml:space="preserve">${textXml(text)}</t>` : `<t>${textXml(text)}</t>`;

/** Text is written into the cell itself, so that the table of shared strings stays as it is. */
export function constantContent(value: CellValue, runs?: Run[]): CellContent {
  if (typeof value !== 'string') return resultContent(value);
  const text =
    runs?.map((run) => `<r>${run.properties}${textElement(run.text)}</r>`).join('') ?? textElement(value);
  return { type: ' t="inlineStr"', xml: `<is>${text}</is>` };
}

export function resultContent(value: CellValue): CellContent {
  if (value === null) return { type: '', xml: '' };
  if (value instanceof CellError) return { type: ' t="e"', xml: `<v>${escapeXml(value.code)}</v>` };
  if (typeof value === 'string') return { type: ' t="str"', xml: `<v>${textXml(value)}</v>` };
  return { type: typeof value === 'boolean' ? ' t="b"' : '', xml: `<v>${Number(value)}</v>` };
}
