import { groupBy } from '../../group-by';
import { decodedText } from '../file/decode';
import { Dict, indirect, isDict, latin1Bytes, latin1Text, textString, type PdfValue } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { outlineOf, readBookmarks } from './bookmarks';
import { resolveDestinations } from './destinations';
import { containersOf, unite } from './graph';
import { pageLabelTree, readPageLabels } from './page-labels';
import { nameTree, numberTree, readNameTree, readNumberTree } from './trees';

/** One PDF of all the pages, with their bookmarks, links, fields, attachments, layers and tags. It uses up `pdfs`. */
export function joinPdfs(pdfs: Pdf[]): Pdf {
  pdfs.forEach(resolveDestinations);
  const pages = pdfs.flatMap((pdf) => pdf.pages);
  const all = (key: string): Dict[] => pdfs.flatMap(({ catalog }) => catalog.dicts(key));
  const attachments = all('AF');
  // An e-invoice is recognised by its metadata, of which a file can have only one set.
  const leading = pdfs.find(({ catalog }) => catalog.get('AF')) ?? pdfs[0];
  const versions = pdfs.flatMap(({ version, catalog }) => [version, catalog.name('Version') ?? version]);

  const catalog = new Dict({
    Outlines: outlineOf(pdfs.flatMap(readBookmarks)),
    PageLabels: pageLabelTree(pages, new Map(pdfs.flatMap((pdf) => [...readPageLabels(pdf)]))),
    AcroForm: joinForms(all('AcroForm').filter((form) => form.dicts('Fields').length > 0)),
    OCProperties: joinLayers(all('OCProperties')),
    Names: joinNames(all('Names')),
    AF: attachments.length > 0 ? attachments : undefined,
    StructTreeRoot: joinTags(pdfs),
    MarkInfo: all('MarkInfo')[0],
  });
  for (const key of ['Metadata', 'OutputIntents', 'Lang', 'ViewerPreferences', 'PageLayout', 'PageMode']) {
    catalog.set(key, leading?.catalog.get(key));
  }
  const version = versions.filter((each) => /^\d\.\d$/.test(each)).reduce((a, b) => (a > b ? a : b));
  return { version, catalog, pages, info: leading?.info };
}

/** Gives `name`, or "name_2" and so on if that is taken, and takes it. */
function claim(name: string, taken: Set<string>): string {
  let free = name;
  for (let number = 2; taken.has(free); number++) free = `${name}_${number}`;
  taken.add(free);
  return free;
}

function joinNames(dictionaries: Dict[]): Dict | undefined {
  if (dictionaries.length === 0) return undefined;
  const names = new Dict();
  for (const kind of ['EmbeddedFiles', 'JavaScript', 'Dests']) {
    const taken = new Set<string>();
    const freeKey = (key: string): string =>
      latin1Text(textString(claim(decodedText(latin1Bytes(key)), taken)));
    const entries = dictionaries.flatMap((dictionary) => readNameTree(dictionary.dict(kind)));
    names.set(kind, nameTree(entries.map(([key, value]) => [freeKey(key), value])));
  }
  return names;
}

/** Fields of one name share one value, so a name that an earlier form uses is changed. */
function joinForms(forms: Dict[]): Dict | undefined {
  if (forms.length === 0) return undefined;
  const taken = new Set<string>();
  for (const form of forms) {
    for (const field of form.dicts('Fields')) {
      for (const key of ['DA', 'Q']) field.set(key, field.get(key) ?? form.get(key));
    }
    for (const [name, fields] of groupBy(outermostNamed(form), (field) => decodedText(field.get('T')))) {
      const free = claim(name, taken);
      if (free !== name) fields.forEach((field) => field.set('T', textString(free)));
    }
  }
  const calculated = forms.flatMap((form) => form.dicts('CO'));
  return new Dict({
    Fields: forms.flatMap((form) => form.dicts('Fields')),
    CO: calculated.length > 0 ? calculated : undefined,
    DA: unite(forms).get('DA'),
    DR: new Dict({ Font: unite(forms.map((form) => form.dict('DR')?.dict('Font'))) }),
    NeedAppearances: forms.some((form) => form.get('NeedAppearances') === true),
  });
}

function outermostNamed(form: Dict): Dict[] {
  const fields = new Set(form.dicts('Fields'));
  for (const field of fields) {
    if (!field.get('T')) field.dicts('Kids').forEach((kid) => fields.add(kid));
  }
  return [...fields].filter((field) => field.get('T'));
}

/** ISO 32000, 8.11.4. */
function joinLayers(properties: Dict[]): Dict | undefined {
  if (properties.length === 0) return undefined;
  const view = new Dict({ Name: textString('Default'), OFF: properties.flatMap(hiddenLayers) });
  for (const key of ['Order', 'RBGroups', 'Locked', 'AS']) {
    const items = properties.flatMap((each) => each.dict('D')?.list(key) ?? []);
    if (items.length > 0) view.set(key, items);
  }
  return new Dict({ OCGs: properties.flatMap((each) => each.dicts('OCGs')), D: view });
}

function hiddenLayers(properties: Dict): Dict[] {
  const view = properties.dict('D') ?? new Dict();
  if (view.name('BaseState') !== 'OFF') return view.dicts('OFF');
  return properties.dicts('OCGs').filter((layer) => !view.list('ON').includes(layer));
}

/** Content finds its tags by a number that is unique in the file, so each file's numbers move past the last one's. */
function joinTags(pdfs: Pdf[]): Dict | undefined {
  const trees: Dict[] = [];
  const tagsByContent: [number, PdfValue][] = [];
  let nextNumber = 0;
  for (const pdf of pdfs) {
    const tree = pdf.catalog.dict('StructTreeRoot');
    const offset = nextNumber;
    const moved = (number: number): number => {
      nextNumber = Math.max(nextNumber, offset + number + 1);
      return offset + number;
    };
    for (const dict of containersOf(pdf).filter(isDict)) {
      for (const key of ['StructParent', 'StructParents']) {
        const number = dict.number(key);
        if (number !== undefined) dict.set(key, tree && moved(number));
      }
    }
    for (const [number, tags] of readNumberTree(tree?.dict('ParentTree')))
      tagsByContent.push([moved(number), tags]);
    if (tree) trees.push(tree);
  }
  if (trees.length === 0) return undefined;

  const root = indirect(new Dict({ Type: 'StructTreeRoot' }));
  return root.assign({
    K: trees.flatMap((tree) => tree.dicts('K')).map((tag) => indirect(tag).assign({ P: root })),
    ParentTree: numberTree(tagsByContent),
    ParentTreeNextKey: nextNumber,
    RoleMap: unite(trees.map((tree) => tree.dict('RoleMap'))),
    ClassMap: unite(trees.map((tree) => tree.dict('ClassMap'))),
  });
}
