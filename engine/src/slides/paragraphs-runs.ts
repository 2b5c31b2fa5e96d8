import type { Span } from '@folio/contract/engine/paragraphs';
import { child, childElements, escapeXml, localName, type Splice, type XmlElement } from '../ooxml/xml';
import { fillSpans, type Piece } from '../paragraphs/pieces';

/** PowerPoint cuts runs for these, although they look alike. */
const UNSEEN_ATTRIBUTES = new Set(['lang', 'altLang', 'dirty', 'err', 'noProof', 'smtClean', 'smtId']);

const xmlOf = (source: string, element: XmlElement | undefined): string =>
  element ? source.slice(element.start, element.end) : '';

function lookOf(source: string, run: XmlElement): string {
  const properties = child(run, 'rPr');
  const seen = Object.entries(properties?.attributes ?? {}).filter(([name]) => !UNSEEN_ATTRIBUTES.has(name));
  return JSON.stringify([seen, childElements(properties).map((property) => xmlOf(source, property))]);
}

const isText = (element: XmlElement): boolean => ['r', 'br'].includes(localName(element));

export function piecesOf(source: string, paragraph: XmlElement): Piece<XmlElement>[] {
  return childElements(paragraph)
    .filter((element) => !['pPr', 'endParaRPr'].includes(localName(element)))
    .map((element) => ({
      source: element,
      text: localName(element) === 'br' ? '\n' : (child(element, 't')?.text ?? ''),
      look: isText(element) ? lookOf(source, element) : undefined,
    }));
}

/** Gives a paragraph new runs, between its own properties and those of its end mark. */
export function replaceRuns(source: string, paragraph: XmlElement, spans: Span[]): Splice {
  const prefix = paragraph.name.slice(0, -1);
  const element = (name: string, content: string): string =>
    `<${prefix}${name}>${content}</${prefix}${name}>`;

  const runs = fillSpans(piecesOf(source, paragraph), spans).map(({ source: run, text }) => {
    if (run && !isText(run)) return xmlOf(source, run);
    const properties = xmlOf(source, child(run, 'rPr'));
    return text
      .split(/\r\n?|\n/)
      .map((line) => line && element('r', properties + element('t', escapeXml(line))))
      .join(element('br', properties));
  });
  const text =
    xmlOf(source, child(paragraph, 'pPr')) + runs.join('') + xmlOf(source, child(paragraph, 'endParaRPr'));
  const [first, last] = [paragraph.children[0], paragraph.children.at(-1)];
  if (first && last) return { start: first.start, end: last.end, text };
  return { start: paragraph.start, end: paragraph.end, text: element('p', text) };
}
