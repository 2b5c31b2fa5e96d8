import type { EditorView } from 'prosemirror-view';
import type { WordEditor } from '../../word/editing/editor';
import { topBlocksOf, types } from '../../word/editing/schema';
import type { Paper } from '../reading/paper';

const OPEN_WITHIN_SCREENS = 1;
const KEEP_WITHIN_SCREENS = 4;

/** Unfolds the stretches near the screen and folds the unchanged ones far from it, with nothing on it moving. */
export function foldAroundScreen(editor: WordEditor, view: EditorView, paper: Paper): void {
  const { folding } = editor;
  const elementAt = (at: number): Element => {
    const node = view.nodeDOM(at);
    return node instanceof Element ? node : view.dom;
  };
  const screensAway = (at: number): number => paper.screensAway(elementAt(at));

  const visible = topBlocksOf(editor.state.doc).filter(({ at }) => screensAway(at) === 0);
  const anchor = visible.find(({ node }) => node.type !== types.folded) ?? visible[0];
  let anchorAt = anchor?.at ?? 0;
  paper.keepingPlace(
    () => elementAt(anchorAt),
    () =>
      editor.refold((tr) => {
        folding.unfold(tr, ({ at }) => screensAway(at) < OPEN_WITHIN_SCREENS);
        anchorAt = tr.mapping.map(anchorAt);
      }),
  );

  editor.refold((tr) => {
    const far = folding.foldable(tr).flatMap((stretch) => {
      const lastAt = stretch.to - (tr.doc.resolve(stretch.to).nodeBefore?.nodeSize ?? 0);
      const { top } = elementAt(stretch.from).getBoundingClientRect();
      const { bottom } = elementAt(lastAt).getBoundingClientRect();
      const reach = KEEP_WITHIN_SCREENS * window.innerHeight;
      return bottom < -reach || top > window.innerHeight + reach
        ? [{ ...stretch, heightPx: bottom - top }]
        : [];
    });
    folding.fold(tr, far);
  });
}
