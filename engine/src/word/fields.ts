// Word writes a field as loose runs: begin, its code, separate, its result, end (ECMA-376 part 1, 17.16.18).
import { attribute, childElements, descendant } from '../ooxml/xml';
import { parseFragment } from './excerpt';
import { isOn, readFormat } from './format';
import { textOfInlines, type Inline, type Marker, type Wrapper } from './model';
import { writeInlines } from './write';

const LINK_CODE = /^\s*HYPERLINK\s+(?:"([^"]*)"|([^\s\\]+))?(?:.*?\\l\s+"([^"]*)")?/i;

const fieldOf = (inline: Inline): Marker['field'] => (inline.type === 'marker' ? inline.field : undefined);

/**
 * Makes each field that ends in this paragraph one item, or for a link or a form's blank a wrapper around
 * its editable text. The runs of a longer field, such as a table of contents, stay markers.
 */
export function groupFields(inlines: Inline[], paragraphStart: number): Inline[] {
  const grouped: Inline[] = [];
  const begins: number[] = [];
  for (const [index, inline] of inlines.entries()) {
    const part = fieldOf(inline)?.part;
    if (part === 'begin') begins.push(grouped.length);
    grouped.push(inline);
    const begin = part === 'end' ? begins.pop() : undefined;
    // Negative, so that it differs from the ids that are offsets.
    if (begin !== undefined) grouped.push(...groupField(grouped.splice(begin), -(paragraphStart + index)));
  }
  return grouped;
}

function groupField(members: Inline[], id: number): Inline[] {
  const wrappers = members[0]?.wrappers ?? [];
  const crossesWrapper = members.at(-1)?.wrappers.at(-1) !== wrappers.at(-1);
  const holdsObject = members.some(
    (member) => member.type === 'item' && !['field', 'symbol', 'deletion'].includes(member.kind),
  );
  if (crossesWrapper || holdsObject) return members;

  const inner = members.map((member) => ({ ...member, wrappers: member.wrappers.slice(wrappers.length) }));
  const resultStart =
    inner.findIndex((member) => fieldOf(member)?.part === 'separate') + 1 || inner.length - 1;
  const [head, result] = [inner.slice(0, resultStart), inner.slice(resultStart, -1)];
  const text = textOfInlines(result);

  const editable = text === '' ? undefined : editableKind(head);
  if (editable) {
    const wrapper = { ...editable, id, open: writeInlines(head), close: writeInlines(inner.slice(-1)) };
    return result.map((member) => ({ ...member, wrappers: [...wrappers, wrapper, ...member.wrappers] }));
  }
  const xml = writeInlines(inner);
  const isPlain = result.every((member) => member.type !== 'item');
  const shown = isPlain ? result.filter((member) => member.type === 'text') : [];
  const value = text || formValue(xml);
  // Index entries and the like show nothing.
  if (value === '') return [{ type: 'marker', xml, wrappers }];
  return [{ type: 'item', kind: 'field', start: id, xml, text: value, shown, wrappers }];
}

function editableKind(head: Inline[]): Pick<Wrapper, 'kind' | 'target'> | undefined {
  const code = head.map((member) => fieldOf(member)?.code ?? '').join('');
  if (/^\s*FORMTEXT/i.test(code)) return { kind: 'control' };
  const link = LINK_CODE.exec(code);
  // A link is written twice when it is split, which must not repeat a bookmark.
  if (
    !link ||
    head.some((member) => member.type === 'marker' && /bookmark|comment/.test(member.xml) && !member.run)
  ) {
    return undefined;
  }
  const [, quoted, bare, anchor] = link;
  return { kind: 'link', target: (quoted ?? bare ?? '') + (anchor ? `#${anchor}` : '') };
}

/** A form's check box or list keeps its value in its settings, not in a result. */
function formValue(xml: string): string {
  if (!xml.includes('ffData')) return '';
  const field = parseFragment(xml);
  const checkBox = descendant(field, 'checkBox');
  if (checkBox) {
    const settings = readFormat(checkBox);
    return isOn(settings.checked ?? settings.default) ? '☒' : '☐';
  }
  const list = descendant(field, 'ddList');
  const chosen = Number(readFormat(list).result?.val ?? 0);
  return attribute(childElements(list, 'listEntry')[chosen], 'val') ?? '';
}
