import { BUNDLED_FACES, substituteFor, type Face } from '../../fonts/catalogue';
import { attribute } from '../../ooxml/xml';
import { textPartsOf } from '../document';
import { parseStartTag } from '../excerpt';
import { cascade, isOn, type Format } from '../format';
import { paragraphPropertiesIn, runPropertiesIn } from '../outline';
import type { Looks } from './looks';

const BEFORE_PARAGRAPH = /(?=<(?:\w+:)?p[\s>])/;
const TABLE_STYLE = /<(?:\w+:)?tblStyle\s[^<>]*>/g;
const TABLE_REGIONS = [undefined, 'firstRow', 'lastRow', 'firstCol', 'lastCol'];

/** Their text lies in parts that the model doesn't read. */
const UNREAD_KINDS = ['chart', 'chartEx', 'diagramData', 'aFChunk'];

/** The bundled faces that a document's text may be set in, from a quick scan that errs towards too many. */
export function facesIn(looks: Looks): Face[] {
  const parts = textPartsOf(looks.word);
  const related = parts.flatMap(({ relationships }) => [...relationships.values()]);
  if (related.some(({ kind }) => UNREAD_KINDS.includes(kind))) return BUNDLED_FACES;

  const source = parts.map((part) => part.source).join('');
  const grounds = [{}, ...tableFormatsIn(looks, source)];
  const formats = textFormatsIn(looks, source).flatMap((format) =>
    grounds.map((ground) => cascade(looks.defaultText, ground, format)),
  );
  return [...new Set(formats.flatMap((format) => facesOf(looks, format)))];
}

function tableFormatsIn({ word: { styles } }: Looks, source: string): Format[] {
  return [...new Set(source.match(TABLE_STYLE))]
    .map((tag) => attribute(parseStartTag(tag), 'val'))
    .flatMap((id) => TABLE_REGIONS.map((region) => styles.format(id, 'rPr', region)))
    .filter(({ b, i, rFonts }) => b ?? i ?? rFonts);
}

/** The formats of runs and of list numbers. */
function textFormatsIn(looks: Looks, source: string): Format[] {
  const runsByParagraph = new Map<string, Set<string>>();
  for (const xml of source.split(BEFORE_PARAGRAPH)) {
    const [paragraph = ''] = paragraphPropertiesIn(xml);
    const runs = runsByParagraph.get(paragraph) ?? new Set(['']);
    for (const run of runPropertiesIn(xml)) runs.add(run);
    runsByParagraph.set(paragraph, runs);
  }
  return [...runsByParagraph].flatMap(([paragraph, runs]) => {
    const formats = [...runs].map((run) => cascade(looks.textFormat(paragraph), looks.runFormat(run)));
    const number = looks.word.numbering.placeOf(paragraph)?.level.run;
    return number ? [...formats, ...formats.map((format) => cascade(format, number))] : formats;
  });
}

function facesOf({ theme }: Looks, { rFonts = {}, rtl, b, i, bCs, iCs }: Format): Face[] {
  const isComplexScript = isOn(rtl);
  const names = [theme.font(rFonts), rFonts.hAnsi, isComplexScript ? rFonts.cs : undefined];
  const families = names.flatMap((name) => (name ? substituteFor(name) : []));
  const [bold, italic] = (isComplexScript ? [bCs, iCs] : [b, i]).map(isOn);
  return BUNDLED_FACES.filter(
    (face) => families.includes(face.family) && face.bold === bold && face.italic === italic,
  );
}
