import type { Rect } from '../../pages/source';
import {
  boundsOf,
  cornersOf,
  IDENTITY,
  invert,
  matrixOf,
  multiply,
  transformPoint,
  type Matrix,
  type Point,
} from '../drawing/matrix';
import { pageSpace } from '../drawing/page-space';
import { pageContent, scanContent } from '../file/content';
import { decodedData } from '../file/decode';
import { Dict, latin1Bytes, latin1Text, Stream } from '../file/objects';

/** What to take off a page, by its place on the page as it is shown. */
export interface Erasure {
  /** Asked of each place that the pen is moved to before it writes. */
  isOldText: (penStart: Point) => boolean;
  isOldUnderline: (path: Rect) => boolean;
}

interface Content {
  bytes: Uint8Array;
  resources: Dict;
}

const PAINTING = new Set(['S', 's', 'f', 'F', 'f*', 'B', 'B*', 'b', 'b*']);

/** Removes the operators that draw some text. Streams may serve other pages too, so this page gets copies. */
export function erase(page: Dict, erasure: Erasure): void {
  const content = { bytes: pageContent(page), resources: page.dict('Resources') ?? new Dict() };
  const erased = new Eraser(content, erasure, invert(pageSpace(page).toFile) ?? IDENTITY, []).run();
  if (erased) page.assign({ Contents: new Stream(erased.bytes), Resources: erased.resources });
}

/** Follows one content stream just far enough to know where the pen is put down (ISO 32000, 9.4.2). */
class Eraser {
  private readonly kept: Uint8Array[] = [];
  private keptUpTo = 0;
  private readonly forms: Dict;
  private readonly formsInUse = new Set<string>();
  private state: { toPage: Matrix; leading: number };
  private readonly saved: Eraser['state'][] = [];
  private line = IDENTITY;
  private path: Point[] = [];
  private lastName = '';

  constructor(
    private readonly content: Content,
    private readonly erasure: Erasure,
    toPage: Matrix,
    /** The forms that this content is inside of. A damaged file can have a form draw itself. */
    private readonly outerForms: Stream[],
  ) {
    this.state = { toPage, leading: 0 };
    this.forms = content.resources.dict('XObject')?.copy() ?? new Dict();
  }

  /** Gives nothing if there was nothing to erase. */
  run(): Content | undefined {
    const { bytes, resources } = this.content;
    scanContent(bytes, {
      onName: (name) => (this.lastName = name),
      onOperator: (operator, start, end) => {
        const operands = (): number[] =>
          latin1Text(bytes, start, end)
            .replace(/%.*/g, '')
            .match(/-?(?:\d+\.?\d*|\.\d+)/g)
            ?.map(Number) ?? [];
        this.followPen(operator, operands);
        this.followGraphics(operator, operands);
        const replacement = this.replacementFor(operator, operands);
        if (PAINTING.has(operator) || operator === 'n') this.path = [];
        if (replacement === undefined) return;
        this.kept.push(bytes.subarray(this.keptUpTo, start), latin1Bytes(` ${replacement} `));
        this.keptUpTo = end;
      },
    });
    if (this.kept.length === 0) return undefined;
    // A form that has been replaced by its copy would otherwise keep the old text in the file.
    for (const name of this.forms.entries.keys()) if (!this.formsInUse.has(name)) this.forms.remove(name);
    return {
      bytes: joinBytes([...this.kept, bytes.subarray(this.keptUpTo)]),
      resources: resources.copy().assign({ XObject: this.forms }),
    };
  }

  private followPen(operator: string, operands: () => number[]): void {
    if (operator === 'BT') this.line = IDENTITY;
    if (operator === 'Tm') this.line = matrixOf(operands());
    if (operator === 'TL') this.state.leading = operands()[0] ?? 0;
    if (operator === 'TD') this.state.leading = -(operands()[1] ?? 0);
    if (operator === 'Td' || operator === 'TD') this.moveLine(operands());
    if (operator === 'T*' || operator === "'" || operator === '"') this.moveLine([0, -this.state.leading]);
  }

  private moveLine([x = 0, y = 0]: number[]): void {
    this.line = multiply(this.line, [1, 0, 0, 1, x, y]);
  }

  private followGraphics(operator: string, operands: () => number[]): void {
    if (operator === 'q') this.saved.push({ ...this.state });
    if (operator === 'Q') this.state = this.saved.pop() ?? this.state;
    if (operator === 'cm') this.state.toPage = multiply(this.state.toPage, matrixOf(operands()));
    if (/^(re|[mlcvy])$/.test(operator)) {
      const [x = 0, y = 0, width = 0, height = 0] = operator === 're' ? operands() : operands().slice(-2);
      this.path.push(
        ...cornersOf({ x, y, width, height }).map((corner) => transformPoint(this.state.toPage, corner)),
      );
      this.path = cornersOf(boundsOf(this.path));
    }
  }

  private replacementFor(operator: string, operands: () => number[]): string | undefined {
    if (operator === 'Do') return this.withErasedForm(this.lastName);
    if (PAINTING.has(operator)) return this.erasure.isOldUnderline(boundsOf(this.path)) ? 'n' : undefined;
    const showsText = ['Tj', 'TJ', "'", '"'].includes(operator);
    if (!showsText || !this.erasure.isOldText(transformPoint(multiply(this.state.toPage, this.line), [0, 0])))
      return undefined;
    if (operator === '"') return `${operands()[0] ?? 0} Tw ${operands()[1] ?? 0} Tc T*`;
    return operator === "'" ? 'T*' : '';
  }

  private withErasedForm(name: string): string | undefined {
    const form = this.forms.stream(name);
    const copy =
      form?.name('Subtype') === 'Form' && !this.outerForms.includes(form) && this.erasedCopyOf(form);
    if (!copy) {
      this.formsInUse.add(name);
      return undefined;
    }
    let number = this.forms.entries.size;
    while (this.forms.get(`Erased${number}`)) number++;
    this.forms.set(`Erased${number}`, copy);
    this.formsInUse.add(`Erased${number}`);
    return `/Erased${number} Do`;
  }

  private erasedCopyOf(form: Stream): Stream | undefined {
    const own = form.dict('Resources');
    // A form without resources uses any of those around it.
    if (!own) for (const name of this.forms.entries.keys()) this.formsInUse.add(name);
    const content = { bytes: decodedData(form), resources: own ?? this.content.resources };
    const toPage = multiply(this.state.toPage, matrixOf(form.numbers('Matrix')));
    const erased = new Eraser(content, this.erasure, toPage, [...this.outerForms, form]).run();
    const changes = {
      Resources: erased?.resources,
      Filter: undefined,
      DecodeParms: undefined,
      Length: undefined,
    };
    return erased && new Stream(erased.bytes, { ...Object.fromEntries(form.entries), ...changes });
  }
}

/** A page that places each letter has more pieces than a call takes arguments. */
function joinBytes(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    whole.set(piece, offset);
    offset += piece.length;
  }
  return whole;
}
