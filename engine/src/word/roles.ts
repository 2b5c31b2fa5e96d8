import type { Paragraph } from '@folio/contract/engine/paragraphs';
import { parseFormat } from './format';
import type { Styles } from './styles';

const BODY_TEXT_LEVEL = 9;

/** What a paragraph of the body is, going by its style. */
export function roleOf(styles: Styles, properties: string): Pick<Paragraph, 'role' | 'level'> {
  const style = styles.ofParagraph(properties);
  const own = parseFormat(properties);
  const names = [...styles.lineage(style?.id).map(({ name }) => name), own.pStyle?.val ?? ''];
  if (names.some((name) => /^(toc ?(\d|heading)|table of figures)$/i.test(name))) return { role: 'contents' };
  if (names.some((name) => /^caption$/i.test(name))) return { role: 'caption' };

  const outlineLevel = (own.outlineLvl ?? styles.format(style?.id, 'pPr').outlineLvl)?.val;
  const named = names.find((name) => /^heading ?[1-9]$/i.test(name));
  const depth = Number(outlineLevel ?? (named ? Number(named.at(-1)) - 1 : BODY_TEXT_LEVEL));
  return depth < BODY_TEXT_LEVEL ? { role: 'heading', level: depth + 1 } : { role: 'body' };
}
