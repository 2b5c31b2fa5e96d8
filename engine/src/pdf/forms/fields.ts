import type { FormField } from '@folio/contract/engine/annotate';
import type { Rect, Size } from '../../pages/source';
import { IDENTITY, invert, multiply, transformRect, type Matrix } from '../drawing/matrix';
import { pageSpace, rectOf, turnedSpace } from '../drawing/page-space';
import { decodedText } from '../file/decode';
import { isStream, latin1Bytes, type Dict, type PdfValue } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { chain, unite } from '../structure/graph';
import { isShown } from './shown-appearance';

/** One of the places where a field shows. */
export interface Widget {
  annotation: Dict;
  /** Its entries together with those that it inherits from its field and the form. */
  inherited: Dict;
  page: number;
  /** On the page as it is shown. */
  box: Rect;
  /** With its text upright, which takes turning it by `degrees`. */
  size: Size;
  degrees: number;
  /** From that upright box to the page as it is shown. */
  toPage: Matrix;
  /** For a check box or a radio button, the value at which it is on. */
  onValue: string;
}

export interface Field {
  facts: FormField;
  /** Where its value is stored. Some programs write a field of one name several times. */
  holders: Set<Dict>;
  widgets: Widget[];
}

/** ISO 32000, tables 221, 226, 228 and 230. */
const FLAG_BITS = {
  readOnly: 1,
  multiline: 13,
  password: 14,
  radio: 16,
  pushButton: 17,
  dropDown: 18,
  editable: 19,
  several: 22,
  comb: 25,
};

export const OFF = 'Off';

export function hasFlag(inherited: Dict, flag: keyof typeof FLAG_BITS): boolean {
  return (((inherited.number('Ff') ?? 0) >> (FLAG_BITS[flag] - 1)) & 1) === 1;
}

export function canBeFilled({ annotation, inherited, box }: Widget): boolean {
  return isShown(annotation) && !hasFlag(inherited, 'readOnly') && box.width > 0 && box.height > 0;
}

/** The fields that hold a value, in the order of the pages' annotations. Buttons and digital signatures don't. */
export function readFields({ catalog, pages }: Pdf): Field[] {
  const fields = new Map<string, Field>();
  for (const [pageIndex, page] of pages.entries()) {
    for (const annotation of page.dicts('Annots').filter((each) => each.name('Subtype') === 'Widget')) {
      const lineage = chain(annotation, 'Parent');
      const inherited = unite([...lineage, catalog.dict('AcroForm')]);
      const kind = kindOf(inherited);
      if (!kind) continue;

      const named = lineage.filter((dict) => dict.get('T'));
      const name =
        named
          .map((dict) => decodedText(dict.get('T')))
          .reverse()
          .join('.') || `#${fields.size}`;
      const field = fields.get(name) ?? {
        facts: factsOf(name, kind, inherited),
        holders: new Set(),
        widgets: [],
      };
      const widget = {
        annotation,
        inherited,
        page: pageIndex,
        onValue: onValueOf(annotation),
        ...placeOf(annotation, page),
      };
      field.holders.add(named[0] ?? annotation);
      field.widgets.push(widget);
      if (isToggle(field.facts)) addButton(field.facts, widget);
      fields.set(name, field);
    }
  }
  return [...fields.values()];
}

export function isToggle({ kind }: Pick<FormField, 'kind'>): boolean {
  return kind === 'checkbox' || kind === 'radio';
}

/** The value after a tap on an option. */
export function toggledValue({ takesSeveral }: FormField, value: string[], option: string): string[] {
  if (value.includes(option)) return value.filter((other) => other !== option);
  return takesSeveral ? [...value, option] : [option];
}

function kindOf(inherited: Dict): FormField['kind'] | undefined {
  const type = inherited.name('FT');
  if (type === 'Tx') return 'text';
  if (type === 'Ch') return 'choice';
  if (type !== 'Btn' || hasFlag(inherited, 'pushButton')) return undefined;
  return hasFlag(inherited, 'radio') ? 'radio' : 'checkbox';
}

function factsOf(name: string, kind: FormField['kind'], inherited: Dict): FormField {
  const ownName = decodedText(inherited.get('T'));
  const texts = inherited.list('V').map((item) => decodedText(item).replace(/\r\n?/g, '\n'));
  return {
    name,
    label: decodedText(inherited.get('TU')) || (/[[_\d]/.test(ownName) ? '' : ownName),
    kind,
    value: isToggle({ kind }) ? [] : texts.filter(Boolean),
    options: kind === 'choice' ? inherited.list('Opt').map(optionOf) : [],
    takesText: kind === 'text' || (kind === 'choice' && hasFlag(inherited, 'editable')),
    takesSeveral: kind === 'choice' && hasFlag(inherited, 'several'),
    isMultiline: kind === 'text' && hasFlag(inherited, 'multiline'),
    maxLength: inherited.number('MaxLen') || undefined,
  };
}

/** An option is its text, or a value and its text. */
function optionOf(option: PdfValue): FormField['options'][number] {
  const [value, label = value] = Array.isArray(option) ? option : [option];
  return { value: decodedText(value), label: decodedText(label) };
}

/** Where a group names no value, the button that shows as on has it. */
function addButton({ options, value }: FormField, { onValue, inherited }: Widget): void {
  const state = inherited.name('V') ?? inherited.name('AS') ?? OFF;
  if (value.length === 0 && state !== OFF) value.push(state);
  if (options.some((option) => option.value === onValue)) return;
  // Where the states are only numbered, Opt has their names.
  options.push({
    value: onValue,
    label: decodedText(inherited.list('Opt')[Number(onValue)] ?? latin1Bytes(onValue)),
  });
}

function onValueOf(annotation: Dict): string {
  const states = ['N', 'D']
    .flatMap((key) => annotation.dict('AP')?.dicts(key) ?? [])
    .filter((each) => !isStream(each));
  return states.flatMap((each) => [...each.entries.keys()]).find((state) => state !== OFF) ?? 'Yes';
}

function placeOf(annotation: Dict, page: Dict): Pick<Widget, 'box' | 'size' | 'degrees' | 'toPage'> {
  const fromFile = invert(pageSpace(page).toFile) ?? IDENTITY;
  const inFile = rectOf(annotation.numbers('Rect'));
  const degrees = annotation.dict('MK')?.number('R') ?? 0;
  const { toFile, ...size } = turnedSpace(inFile, degrees);
  return { box: transformRect(fromFile, inFile), size, degrees, toPage: multiply(fromFile, toFile) };
}
