import { annotateChanged, type ToolName } from '@folio/contract/engine/annotate';
import type { ParamsOf } from '@folio/contract/engine/define';
import { edited, type EditorCalls } from '@folio/contract/engine/editor';
import type { DocumentFile } from '@folio/contract/engine/files';
import { readDraftFile } from '../../drafts/draft-file';
import { installFont } from '../../fonts/load';
import type { CallContext } from '../../page/context';
import { boxOf, textFont, type Edits } from '../../pdf/annotate/marks';
import { parseFont } from '../../pdf/drawing/typeface';
import { loadPdf } from '../../pdf/file/load';
import type { Pdf } from '../../pdf/file/pdf';
import { readFields } from '../../pdf/forms/fields';
import { openPdf } from '../../pdf/open';
import { kindsOfForm } from '../../pdf/tools/cautions';
import { dragOfSelection, dragOfTool, type Drag } from './drags';
import { AnnotateEditor } from './editor';
import { listenForFinger, type Gesture, type Touchdown } from './fingers';
import { FormLayer } from './form-layer';
import { openStage, type Stage } from './stage';

/** With these, a tap is a very short stroke. */
const PEN_LIKE_TOOLS: ToolName[] = ['pen', 'eraser', 'highlight'];
const DRAWING_TOOLS: ToolName[] = [...PEN_LIKE_TOOLS, 'blackOut'];

/** An open PDF: it takes fingers and the app's commands to the editor, and the editor's state to screen and app. */
export class AnnotateSession {
  flattens = false;
  /** The edits as they would be if the finger lifted now. */
  private preview?: Edits;
  private reported: { edits: Edits; state?: string };
  private lastTurn: Promise<unknown> = Promise.resolve();

  static async open(
    { file, draft, appearance }: ParamsOf<EditorCalls['open']>,
    context: CallContext,
  ): Promise<AnnotateSession> {
    const { assets } = context;
    const [pdf] = await Promise.all([
      openPdf(context, file),
      installFont(assets, parseFont(textFont(1)).face),
    ]);
    const { hasFields } = await kindsOfForm(pdf);
    const form = new FormLayer(assets, hasFields ? readFields(await loadPdf(context, file)) : []);
    const edits = draft
      ? ((await readDraftFile(context, draft, file.password)) as Edits)
      : { marks: [], values: [] };

    let session: AnnotateSession | undefined = undefined;
    const stage = await openStage(pdf, appearance, () => void session?.run(() => {}));
    const editor = new AnnotateEditor({ assets, stage, form, locale: appearance.locale }, edits);
    session = new AnnotateSession(file, stage, editor, form, context);
    await session.run(() => {});
    return session;
  }

  private constructor(
    readonly file: DocumentFile,
    readonly stage: Stage,
    private readonly editor: AnnotateEditor,
    private readonly form: FormLayer,
    /** That of the call which opened the file, since no other may read it. */
    private readonly context: CallContext,
  ) {
    this.reported = { edits: editor.edits };
    listenForFinger(stage.root, stage.overlays, (touch) => this.gestureFor(touch));
    // Two quick taps on check boxes, or two dots of the pen, must not count as the double tap that zooms.
    const isWorking = (): boolean => editor.tool.name !== 'select' || editor.selection !== undefined;
    stage.root.addEventListener('click', (event) => isWorking() && event.stopPropagation(), {
      capture: true,
    });
    // The keyboard makes the page shorter.
    window.addEventListener('resize', () => void this.revealSelection());
  }

  /** Runs commands strictly in turn, since some wait for a font, and shows the outcome of each. */
  run<Result>(command: (editor: AnnotateEditor) => Result | Promise<Result>): Promise<Result> {
    const turn = Promise.allSettled([this.lastTurn]).then(async () => {
      const result = await command(this.editor);
      this.report();
      await this.draw();
      return result;
    });
    this.lastTurn = turn;
    return turn;
  }

  /** Read afresh each time, so that a failed save leaves nothing half applied. */
  loadOriginal(): Promise<Pdf> {
    return loadPdf(this.context, this.file);
  }

  async revealSelection(): Promise<void> {
    const { selection } = this.editor;
    if (selection) await this.stage.reveal(selection.page, selection.box);
  }

  private gestureFor(touch: Touchdown): Gesture {
    const { editor } = this;
    const { tool } = editor;
    const held = touch.part === 'page' ? undefined : editor.mark;
    const id = held?.id ?? editor.newId();
    const isPenLike = !held && PEN_LIKE_TOOLS.includes(tool.name);
    let drag: Drag | undefined;
    void this.run(({ edits }) => {
      drag = held
        ? dragOfSelection(edits, held, touch)
        : dragOfTool(tool, { edits, touch, id, wordsOf: this.stage.wordsOf });
    });

    const lift = async (wasTap: boolean): Promise<void> => {
      const outcome = wasTap && isPenLike ? await drag?.(touch.point) : this.preview;
      this.preview = undefined;
      if (outcome) editor.commit(outcome, isPenLike ? undefined : id);
      else await editor.tap(touch);
    };
    return {
      onMove: (to) => void this.run(async () => (this.preview = await drag?.(to))),
      onLift: (wasTap) => void this.run(() => lift(wasTap)),
      onCancel: () => void this.run(() => (this.preview = undefined)),
    };
  }

  private async draw(): Promise<void> {
    const { mark, place, tool, edits } = this.editor;
    const { marks, values } = this.preview ?? edits;
    const selected = marks.find(({ id }) => id === mark?.id) ?? mark;
    this.stage.root.classList.toggle('is-drawing', DRAWING_TOOLS.includes(tool.name));
    for (const overlay of this.stage.overlays()) {
      const { index } = overlay.page;
      const fields = await this.form.elementsOf(index, values, place?.field);
      overlay.show(
        fields,
        marks.filter(({ page }) => page === index),
        selected?.page === index ? boxOf(selected) : undefined,
      );
    }
  }

  private report(): void {
    const { edits, state } = this.editor;
    const now = { edits, state: JSON.stringify(state) };
    if (edits !== this.reported.edits)
      this.context.emit(edited, { hasChanges: edits.marks.length + edits.values.length > 0 });
    if (now.state !== this.reported.state) this.context.emit(annotateChanged, state);
    this.reported = now;
  }
}
