import type { AnnotateState, AnnotateTool, Focus } from '@folio/contract/engine/annotate';
import type { Assets } from '../../page/context';
import type { Rect, Size } from '../../pages/source';
import {
  boxOf,
  stampInk,
  textFont,
  withMark,
  withoutMarks,
  type Edits,
  type Mark,
  type MarkContent,
} from '../../pdf/annotate/marks';
import { LINE_HEIGHT } from '../../pdf/drawing/lines';
import { boundsOf, grown } from '../../pdf/drawing/matrix';
import { loadFont } from '../../pdf/drawing/typeface';
import { isToggle, toggledValue, type Field } from '../../pdf/forms/fields';
import type { Touchdown } from './fingers';
import type { FieldPlace, FormLayer } from './form-layer';
import { History } from './history';
import { distanceToBox, distanceToMark, nearest } from './hit';
import { centredIn, scaledBy, withText } from './placing';
import type { Stage } from './stage';

const STAMP_POINTS = 12;
const FIRST_TEXT_SIZE = 11;

interface EditorParts {
  assets: Assets;
  stage: Pick<Stage, 'sizeOf' | 'mainArea'>;
  form: FormLayer;
  /** For the date stamp. */
  locale: string;
}

/** The user's work on a PDF, what is selected, and the commands that change them. It draws nothing. */
export class AnnotateEditor {
  tool: AnnotateTool = { name: 'select', color: 'black', width: 1 };
  /** A text box that is still empty is selected without being among the edits. */
  private selected?: Mark | FieldPlace;
  private readonly history: History<Edits>;
  private lastId: number;

  constructor(
    private readonly parts: EditorParts,
    edits: Edits,
  ) {
    this.history = new History(edits);
    this.lastId = Math.max(0, ...edits.marks.map(({ id }) => id));
  }

  get edits(): Edits {
    return this.history.present;
  }

  get mark(): Mark | undefined {
    return this.selected && 'kind' in this.selected ? this.selected : undefined;
  }

  get place(): FieldPlace | undefined {
    return this.selected && 'field' in this.selected ? this.selected : undefined;
  }

  get selection(): { page: number; box: Rect } | undefined {
    return this.mark ? { page: this.mark.page, box: boxOf(this.mark) } : this.place?.widget;
  }

  get state(): AnnotateState {
    const { canUndo, canRedo } = this.history;
    const hasFields = this.parts.form.places.length > 0;
    const isSigned = this.edits.marks.some((mark) => mark.kind === 'ink' && mark.isSignature);
    return { canUndo, canRedo, hasFields, canFlatten: hasFields || isSigned, focus: this.focus };
  }

  newId(): number {
    return ++this.lastId;
  }

  /** Takes the outcome of a drag, and selects the mark with this id. */
  commit(edits: Edits, selectedId?: number): void {
    this.selected = edits.marks.find(({ id }) => id === selectedId);
    this.history.push(withoutMarks(edits, edits.marks.filter(isEmptyText)));
  }

  deselect(): void {
    this.selected = undefined;
  }

  step(direction: 'undo' | 'redo'): void {
    this.history[direction]();
    this.deselect();
  }

  /** Selects what is under the finger, or else lets the tool put its mark there. */
  async tap({ page, point, reach }: Touchdown): Promise<void> {
    const { name, color } = this.tool;
    // With a tool in hand, a tap beside something is meant to go beside it.
    const tolerance = name === 'select' ? reach : reach / 4;
    const wasTyping = this.mark?.kind === 'text';
    const marks = this.edits.marks.filter((mark) => mark.page === page);
    const places = name === 'blackOut' ? [] : this.parts.form.placesOn(page);
    this.selected =
      nearest(marks, (mark) => distanceToMark(point, mark), tolerance) ??
      nearest(places, ({ widget }) => distanceToBox(point, widget.box), tolerance);

    if (this.place && isToggle(this.place.field.facts)) this.toggleOption(this.place.widget.onValue);
    if (this.selected) return;
    if (name === 'tick' || name === 'cross') {
      this.change({
        ...stampInk(name, grown(boundsOf([point]), STAMP_POINTS / 2), color),
        id: this.newId(),
        page,
      });
    } else if ((name === 'text' || name === 'date') && !wasTyping) {
      const size = this.edits.marks.findLast((mark) => mark.kind === 'text')?.size ?? FIRST_TEXT_SIZE;
      const box = boundsOf([[point[0], point[1] - (size * LINE_HEIGHT) / 2]]);
      this.selected = { kind: 'text', id: this.newId(), page, box, text: '', lines: [], size, color };
      await this.setText(name === 'date' ? today(this.parts.locale) : '');
    }
  }

  /** Puts a mark in the middle of the screen, at most as large as `sizeIn` says for the area that shows. */
  async placeInView(content: MarkContent, sizeIn: (area: Size) => Size): Promise<void> {
    const { page, area } = await this.parts.stage.mainArea();
    const mark = { ...content, id: this.newId(), page };
    this.change(centredIn(mark, sizeIn(area), area, await this.parts.stage.sizeOf(page)));
  }

  async stepToField(step: 1 | -1): Promise<void> {
    const { form, stage } = this.parts;
    if (this.place) {
      this.selected = form.neighbourOf(this.place, step);
      return;
    }
    const { page } = await stage.mainArea();
    this.selected = form.places.find(({ widget }) => widget.page >= page) ?? form.places[0];
  }

  async setText(text: string): Promise<void> {
    const { mark, place } = this;
    if (place?.field.facts.takesText)
      this.setValue(place.field, text === '' ? [] : [text], `field ${place.field.facts.name}`);
    if (mark?.kind !== 'text') return;
    await loadFont(this.parts.assets, textFont(mark.size), text);
    this.change(withText(mark, text, await this.parts.stage.sizeOf(mark.page)), `text ${mark.id}`);
  }

  toggleOption(option: string): void {
    const field = this.place?.field;
    if (field) this.setValue(field, toggledValue(field.facts, this.currentValue(field), option));
  }

  recolor(color: string): void {
    if (this.mark && 'color' in this.mark) this.change({ ...this.mark, color });
  }

  async resize(factor: number): Promise<void> {
    const { mark } = this;
    if (mark) this.change(scaledBy(mark, factor, await this.parts.stage.sizeOf(mark.page)));
  }

  remove(): void {
    if (this.mark) this.commit(withoutMarks(this.edits, [this.mark]));
  }

  private get focus(): Focus | undefined {
    const { mark, place } = this;
    if (mark) {
      const [color, text] = [
        'color' in mark ? mark.color : undefined,
        'text' in mark ? mark.text : undefined,
      ];
      return { kind: 'mark', id: mark.id, color, text, isHighlight: mark.kind === 'highlight' };
    }
    if (!place) return undefined;
    const has = (step: 1 | -1): boolean => this.parts.form.neighbourOf(place, step) !== undefined;
    const field = { ...place.field.facts, value: this.currentValue(place.field) };
    return { kind: 'field', id: field.name, field, hasPrevious: has(-1), hasNext: has(1) };
  }

  private change(mark: Mark, group?: string): void {
    this.selected = mark;
    this.history.push(
      isEmptyText(mark) ? withoutMarks(this.edits, [mark]) : withMark(this.edits, mark),
      group,
    );
  }

  private currentValue({ facts }: Field): string[] {
    return new Map(this.edits.values).get(facts.name) ?? facts.value;
  }

  private setValue({ facts }: Field, value: string[], group?: string): void {
    const values = new Map(this.edits.values).set(facts.name, value);
    if (JSON.stringify(value) === JSON.stringify(facts.value)) values.delete(facts.name);
    this.history.push({ ...this.edits, values: [...values] }, group);
  }
}

function isEmptyText(mark: Mark): boolean {
  return mark.kind === 'text' && mark.text.trim() === '';
}

function today(locale: string): string {
  return new Date().toLocaleDateString(locale, { day: '2-digit', month: '2-digit', year: 'numeric' });
}
