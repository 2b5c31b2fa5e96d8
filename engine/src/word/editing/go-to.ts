import type { Passage } from '@folio/contract/engine/viewer';
import type { SideText } from '@folio/contract/engine/word-editor';
import { findMatches } from '@folio/contract/text/find';
import type { Story } from '../document';
import { SavedPages } from '../saved-pages';
import { allParagraphs } from '../walk';
import { putCursor } from './clear';
import type { WordEditor } from './editor';
import { foldedOf, paragraphOf, paragraphsBetween, type Located } from './schema';

/** Unfolds a place in a story's source, and gives the last paragraph that was read up to there. */
function paragraphAt(editor: WordEditor, story: Story, offset: number): Located | undefined {
  const stretch = story.stretches.find(({ end }) => offset < end);
  editor.refold((tr) =>
    editor.folding.unfold(tr, ({ node }) => editor.folding.locate(foldedOf(node)).range === stretch),
  );
  const { doc } = editor.state;
  const paragraphs = paragraphsBetween(doc, 0, doc.content.size).filter(
    ({ at }) => editor.storyAt(doc.resolve(at)) === story,
  );
  return (
    paragraphs.findLast(({ node }) => (paragraphOf(node).source?.start ?? Infinity) <= offset) ??
    paragraphs[0]
  );
}

/** Selects words in a paragraph of the file, or all of it if they are not there. */
export function reveal(editor: WordEditor, { location, text }: Passage): void {
  const wanted = [...allParagraphs(editor.word)][location.paragraph];
  const found = wanted && paragraphAt(editor, wanted.story, wanted.paragraph.start);
  if (!found) return;
  const [match = { start: 0, end: found.node.content.size }] = findMatches(found.node.textContent, text);
  editor.select(found.at + 1 + match.start, found.at + 1 + match.end);
}

export function goToPage(editor: WordEditor, page: number): void {
  const { body } = editor.word;
  const found = paragraphAt(editor, body, new SavedPages(body.part.source).startOf(page));
  if (found) editor.select(found.at + 1);
}

/** Puts the cursor at the start of the first header, footer or note. */
export function goToStory(editor: WordEditor, kind: SideText): void {
  const story = editor.word.stories.find((one) => one.kind === kind && one.stretches.length > 0);
  const found = story && paragraphAt(editor, story, 0);
  if (!found) return;
  const { tr } = editor.state;
  putCursor(tr, found.at);
  editor.dispatch(tr.scrollIntoView());
}
