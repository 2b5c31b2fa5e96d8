import { namespaceOf, PackageEdits, XML_DECLARATION } from '../../ooxml/package-edits';
import type { Bytes } from '../../page/context';
import { twips } from '../format';
import { propertyXml, unlessEmpty } from '../properties';

export const WORD_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const MAIN_PART = 'word/document.xml';

/** Without it, Word opens the file in compatibility mode. */
const SETTINGS =
  '<w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat>';

/** In points. */
interface PageSetup {
  width: number;
  height: number;
  margin: number;
}

const A4: PageSetup = { width: 595.3, height: 841.9, margin: 70.85 };
const LETTER: PageSetup = { width: 612, height: 792, margin: 72 };

export function pageSetupFor(locale: string): PageSetup {
  return /-(US|CA|MX|PH)\b/.test(locale) ? LETTER : A4;
}

export function sectionXml({ width, height, margin }: PageSetup): string {
  const [all, half] = [twips(margin), twips(margin / 2)];
  const margins = { top: all, right: all, bottom: all, left: all, header: half, footer: half, gutter: '0' };
  const size = { w: twips(width), h: twips(height), orient: width > height ? 'landscape' : undefined };
  return `<w:sectPr>${propertyXml('pgSz', size)}${propertyXml('pgMar', margins)}</w:sectPr>`;
}

function paragraphStyle(id: string, name: string, paragraph: string, run: string): string {
  return (
    `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:basedOn w:val="Normal"/>` +
    `<w:next w:val="Normal"/><w:qFormat/>${unlessEmpty('pPr', paragraph)}${unlessEmpty('rPr', run)}</w:style>`
  );
}

function headingStyle(points: number, depth: number): string {
  return paragraphStyle(
    `Heading${depth + 1}`,
    `heading ${depth + 1}`,
    `<w:keepNext/><w:keepLines/><w:spacing w:before="${twips(points)}" w:after="80"/><w:outlineLvl w:val="${depth}"/>`,
    `<w:b/><w:color w:val="1F3864"/><w:sz w:val="${2 * points}"/>`,
  );
}

function stylesXml(locale: string): string {
  return [
    '<w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Calibri" w:hAnsi="Calibri" w:cs="Calibri"/>',
    `<w:sz w:val="22"/><w:szCs w:val="22"/>${propertyXml('lang', { val: locale })}</w:rPr></w:rPrDefault>`,
    '<w:pPrDefault><w:pPr><w:spacing w:after="160" w:line="259" w:lineRule="auto"/></w:pPr></w:pPrDefault></w:docDefaults>',
    '<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>',
    paragraphStyle('Title', 'Title', '<w:spacing w:after="120"/>', '<w:sz w:val="52"/>'),
    paragraphStyle('Subtitle', 'Subtitle', '', '<w:color w:val="595959"/><w:sz w:val="28"/>'),
    ...[16, 13, 12].map(headingStyle),
    paragraphStyle(
      'Quote',
      'Quote',
      '<w:ind w:left="720" w:right="720"/>',
      '<w:i/><w:color w:val="404040"/>',
    ),
    paragraphStyle('Caption', 'caption', '', '<w:i/><w:color w:val="595959"/><w:sz w:val="18"/>'),
    '<w:style w:type="character" w:styleId="Hyperlink"><w:name w:val="Hyperlink"/><w:rPr><w:color w:val="0563C1"/><w:u w:val="single"/></w:rPr></w:style>',
  ].join('');
}

export function partXml(root: string, content: string): string {
  return `${XML_DECLARATION}<w:${root} xmlns:w="${namespaceOf('wordprocessingml', 'main', false)}">${content}</w:${root}>`;
}

/**
 * A new Word file, by default with the styles Normal, Title, Subtitle, Heading1 to 3, Quote, Caption and Hyperlink.
 * `buildBody` gives its blocks and its section, and may add pictures, links and other parts on the way.
 */
export async function newDocument(
  locale: string,
  buildBody: (edits: PackageEdits, mainPart: string) => string | Promise<string>,
  styles = stylesXml(locale),
): Promise<Bytes> {
  const edits = await PackageEdits.ofNewPackage();

  for (const [kind, content] of Object.entries({ styles, settings: SETTINGS })) {
    edits.addPart(`word/${kind}.xml`, partXml(kind, content), `${WORD_CONTENT_TYPE}.${kind}+xml`);
    edits.relate(MAIN_PART, kind, `word/${kind}.xml`);
  }
  const body = `<w:body>${await buildBody(edits, MAIN_PART)}</w:body>`;
  edits.addPart(MAIN_PART, partXml('document', body), `${WORD_CONTENT_TYPE}.document.main+xml`);
  edits.relate('', 'officeDocument', MAIN_PART);
  return edits.zip();
}
