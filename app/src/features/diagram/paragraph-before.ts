import { textOf, type Paragraph } from '@folio/contract/engine/paragraphs';
import type { Selection } from '@folio/contract/engine/viewer';
import { foldForSearch } from '@folio/contract/text/find';

const ROLES_IN_THE_TEXT: Paragraph['role'][] = ['body', 'heading', 'caption'];
const MOST_WORDS_COMPARED = 12;

/** The paragraph that a diagram should follow: where the selection ended, or else the text's last. */
export function paragraphBeforeDiagram(paragraphs: Paragraph[], selection: Selection | undefined): number {
  const inText = paragraphs.filter(({ role }) => ROLES_IN_THE_TEXT.includes(role));
  const selected =
    selection &&
    (inText.find(({ location }) => location.paragraph === selection.paragraph) ??
      holdingEndOf(selection, inText));
  return (selected ?? inText.at(-1))?.location.paragraph ?? 0;
}

/** Pages know no paragraphs, so the selection's last words are looked for, nearest to its page first. */
function holdingEndOf({ text, page }: Selection, paragraphs: Paragraph[]): Paragraph | undefined {
  const distance = ({ location }: Paragraph): number => Math.abs(location.page - page);
  const nearestFirst = [...paragraphs].sort((a, b) => distance(a) - distance(b));
  const texts = nearestFirst.map((paragraph) => foldForSearch(textOf(paragraph)));
  const words = foldForSearch(text).split(' ').filter(Boolean).slice(-MOST_WORDS_COMPARED);
  for (; words.length > 0; words.shift()) {
    const index = texts.findIndex((each) => each.includes(words.join(' ')));
    if (index >= 0) return nearestFirst[index];
  }
  return undefined;
}
