import type { AnnotateCalls } from '@folio/contract/engine/annotate';
import { writeDraftFile } from '../drafts/draft-file';
import { decodeDataUri } from '../page/base64';
import type { Handlers } from '../page/context';
import { decodeImage } from '../pages/image';
import { applyEdits } from '../pdf/annotate/apply';
import { savePdf } from '../pdf/file/save';
import { SIGNATURE_SIZE, signatureInk } from '../views/annotate/placing';
import { AnnotateSession } from '../views/annotate/session';

/** How much of the screen a picture takes when it is placed. */
const PICTURE_SHARE = 0.7;

let opened: AnnotateSession | undefined;

function session(): AnnotateSession {
  if (!opened) throw new Error('No document is open.');
  return opened;
}

export const calls: Handlers<AnnotateCalls> = {
  open: async (params, context) => {
    opened = await AnnotateSession.open(params, context);
  },

  writeDraft: async ({ out }, context) =>
    writeDraftFile(context, out, await session().run(({ edits }) => edits), session().file.password),

  saveCopy: async ({ out }, context) => {
    const { flattens } = session();
    const edits = await session().run((editor) => editor.edits);
    const pdf = await applyEdits(context.assets, await session().loadOriginal(), edits, flattens);
    const aiGenerated = edits.marks.some((mark) => mark.kind === 'picture' && mark.aiGenerated);
    return { ...(await savePdf(context, out, pdf)), aiGenerated };
  },

  setFlattening: ({ flattens }) => {
    session().flattens = flattens;
  },

  setTool: (tool) =>
    session().run((editor) => {
      if (tool.name !== 'select') editor.deselect();
      editor.tool = tool;
    }),

  goToPage: ({ page }) => session().stage.goTo(page - 1),

  placeSignature: ({ svgPath, color }) =>
    session().run((editor) => editor.placeInView(signatureInk(svgPath, color), () => SIGNATURE_SIZE)),

  placePicture: async ({ dataUri, aiGenerated }) => {
    const bitmap = await decodeImage(decodeDataUri(dataUri));
    const box = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
    bitmap.close();
    await session().run((editor) =>
      editor.placeInView({ kind: 'picture', box, dataUri, aiGenerated }, ({ width, height }) => ({
        width: PICTURE_SHARE * width,
        height: PICTURE_SHARE * height,
      })),
    );
  },

  stepToField: async ({ step }) => {
    await session().run((editor) => editor.stepToField(step));
    await session().revealSelection();
  },

  setText: ({ id, text }) =>
    session().run((editor) => (editor.state.focus?.id === id ? editor.setText(text) : undefined)),
  toggleOption: ({ value }) => session().run((editor) => editor.toggleOption(value)),
  recolor: ({ color }) => session().run((editor) => editor.recolor(color)),
  resize: ({ factor }) => session().run((editor) => editor.resize(factor)),
  remove: () => session().run((editor) => editor.remove()),
  deselect: () => session().run((editor) => editor.deselect()),
  undo: () => session().run((editor) => editor.step('undo')),
  redo: () => session().run((editor) => editor.step('redo')),
};
