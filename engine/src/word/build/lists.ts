import type { ListKind } from '@folio/contract/engine/word-editor';
import { freshId, namespaceOf, type PackageEdits } from '../../ooxml/package-edits';
import { relatedParts, rootOf, splicePart, type WordDocument } from '../document';
import { LEVEL_COUNT } from '../numbering';
import { outline } from '../outline';
import { propertyXml } from '../properties';
import { sideNames } from './elements';
import { WORD_CONTENT_TYPE } from './new-document';

export interface NewList {
  id: number;
  kind: ListKind;
}

const BULLETS = ['•', '◦', '▪'];
const NUMBER_FORMATS = ['decimal', 'lowerLetter', 'lowerRoman'];
const INDENT_TWIPS = 720;

/** The paragraph property that makes it a list's item. */
export function listItemXml(listId: string | number, depth: number): string {
  return `<w:numPr>${propertyXml('ilvl', { val: String(depth) })}${propertyXml('numId', { val: String(listId) })}</w:numPr>`;
}

export function listXml({ id, kind }: NewList, isStrict: boolean): { definition: string; instance: string } {
  const levels = Array.from({ length: LEVEL_COUNT }, (_, depth) => {
    const [format, text] =
      kind === 'bullets' ? ['bullet', BULLETS[depth % 3]] : [NUMBER_FORMATS[depth % 3], `%${depth + 1}.`];
    const indent = propertyXml('ind', {
      [sideNames(isStrict).start]: String(INDENT_TWIPS * (depth + 1)),
      hanging: '360',
    });
    return `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/><w:pPr>${indent}</w:pPr></w:lvl>`;
  });
  return {
    definition: `<w:abstractNum w:abstractNumId="${id}"><w:multiLevelType w:val="hybridMultilevel"/>${levels.join('')}</w:abstractNum>`,
    instance: `<w:num w:numId="${id}"><w:abstractNumId w:val="${id}"/></w:num>`,
  };
}

/** Adds lists to the numbering part, which is made if there is none. */
export async function addLists(word: WordDocument, edits: PackageEdits, lists: NewList[]): Promise<void> {
  if (lists.length === 0) return;
  const written = lists.map((list) => listXml(list, word.isStrict));
  const definitions = written.map(({ definition }) => definition).join('');
  const instances = written.map(({ instance }) => instance).join('');
  const whole = `<w:numbering xmlns:w="${namespaceOf('wordprocessingml', 'main', word.isStrict)}">${definitions}${instances}</w:numbering>`;

  const [name] = relatedParts(word.office, word.body.part, 'numbering');
  if (name === undefined) {
    const newName = word.office.has('word/numbering.xml')
      ? `word/numbering${freshId()}.xml`
      : 'word/numbering.xml';
    edits.addPart(newName, whole, `${WORD_CONTENT_TYPE}.numbering+xml`);
    edits.relate(word.body.part.name, 'numbering', newName);
    return;
  }

  const part = { name, source: await word.office.readText(name) };
  const present = outline(part.source, rootOf(part));
  if (present.length === 0) return edits.setPart(name, whole);
  // All definitions must come before all lists.
  const after = (...names: string[]): number =>
    present.findLast((one) => names.includes(one.name))?.end ?? rootOf(part).contentStart;
  const [first, second] = [after('numPicBullet', 'abstractNum'), after('numPicBullet', 'abstractNum', 'num')];
  splicePart(word, edits, part, [
    { start: first, end: first, text: definitions },
    { start: second, end: second, text: instances },
  ]);
}
