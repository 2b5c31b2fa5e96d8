import type { Rect } from '../../pages/source';
import {
  boundsOf,
  IDENTITY,
  invert,
  multiply,
  rotation,
  transformPoint,
  type Matrix,
  type Point,
} from './matrix';
import { operands } from './operators';

const FULL_TURN = 2 * Math.PI;

/** The canvas's transform and path methods. As on a canvas, a point is transformed when it is added. */
export class PathBuilder {
  protected matrix = IDENTITY;
  private segments: { operator: 'm' | 'l' | 'c' | 'h'; points: Point[] }[] = [];
  private start?: Point;
  private current?: Point;

  transform(...matrix: Matrix): void {
    this.matrix = multiply(this.matrix, matrix);
  }

  setTransform(...matrix: Matrix): void {
    this.matrix = matrix;
  }

  getTransform(): Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f', number> {
    const [a, b, c, d, e, f] = this.matrix;
    return { a, b, c, d, e, f };
  }

  translate(x: number, y: number): void {
    this.transform(1, 0, 0, 1, x, y);
  }

  scale(x: number, y: number): void {
    this.transform(x, 0, 0, y, 0, 0);
  }

  rotate(radians: number): void {
    this.transform(...rotation(radians));
  }

  beginPath(): void {
    this.segments = [];
    this.start = this.current = undefined;
  }

  closePath(): void {
    if (this.current) this.segments.push({ operator: 'h', points: [] });
    this.current = this.start;
  }

  moveTo(x: number, y: number): void {
    this.start = this.place(x, y);
    this.add('m', this.start);
  }

  lineTo(x: number, y: number): void {
    if (this.current) this.add('l', this.place(x, y));
    else this.moveTo(x, y);
  }

  bezierCurveTo(x1: number, y1: number, x2: number, y2: number, x: number, y: number): void {
    if (!this.current) this.moveTo(x1, y1);
    this.add('c', this.place(x1, y1), this.place(x2, y2), this.place(x, y));
  }

  quadraticCurveTo(controlX: number, controlY: number, x: number, y: number): void {
    if (!this.current) this.moveTo(controlX, controlY);
    const control = this.place(controlX, controlY);
    const towardsControl = (end: Point): Point => [
      (end[0] + 2 * control[0]) / 3,
      (end[1] + 2 * control[1]) / 3,
    ];
    const end = this.place(x, y);
    this.add('c', towardsControl(this.current ?? control), towardsControl(end), end);
  }

  rect(x: number, y: number, width: number, height: number): void {
    this.moveTo(x, y);
    this.lineTo(x + width, y);
    this.lineTo(x + width, y + height);
    this.lineTo(x, y + height);
    this.closePath();
  }

  /** Takes one radius, or one for each corner clockwise from the top left. */
  roundRect(x: number, y: number, width: number, height: number, radii: number | number[] = 0): void {
    const fitting = [radii]
      .flat()
      .map((radius) => Math.min(radius, Math.abs(width) / 2, Math.abs(height) / 2));
    const [topLeft = 0, topRight = topLeft, bottomRight = topLeft, bottomLeft = topRight] = fitting;
    this.moveTo(x + width / 2, y);
    this.arcTo(x + width, y, x + width, y + height, topRight);
    this.arcTo(x + width, y + height, x, y + height, bottomRight);
    this.arcTo(x, y + height, x, y, bottomLeft);
    this.arcTo(x, y, x + width, y, topLeft);
    this.closePath();
  }

  arcTo(cornerX: number, cornerY: number, x: number, y: number, radius: number): void {
    const inverse = invert(this.matrix);
    if (!this.current || !inverse) return this.moveTo(cornerX, cornerY);
    const [fromX, fromY] = transformPoint(inverse, this.current);
    const [arriving, leaving] = [
      Math.atan2(cornerY - fromY, cornerX - fromX),
      Math.atan2(y - cornerY, x - cornerX),
    ];
    const turn = Math.atan2(Math.sin(leaving - arriving), Math.cos(leaving - arriving));
    if (Math.abs(Math.sin(turn)) < 1e-6 || radius === 0) return this.lineTo(cornerX, cornerY);
    const side = Math.sign(turn);
    const center = transformPoint(rotation(arriving, [cornerX, cornerY]), [
      -radius * Math.tan((side * turn) / 2),
      side * radius,
    ]);
    const start = arriving - (side * Math.PI) / 2;
    this.arc(...center, radius, start, start + turn, turn < 0);
  }

  arc(x: number, y: number, radius: number, from: number, to: number, counterclockwise = false): void {
    this.ellipse(x, y, radius, radius, 0, from, to, counterclockwise);
  }

  /** PDF has no arcs, so each quarter turn becomes a curve. */
  ellipse(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    tilt: number,
    from: number,
    to: number,
    counterclockwise = false,
  ): void {
    const fromCircle = multiply(rotation(tilt, [x, y]), [radiusX, 0, 0, radiusY, 0, 0]);
    const onTangent = (angle: number, distance: number): Point =>
      transformPoint(multiply(fromCircle, rotation(angle)), [1, distance]);
    const sweep = counterclockwise ? -clockwiseSweep(to, from) : clockwiseSweep(from, to);
    const curves = Math.ceil(Math.abs(sweep) / (FULL_TURN / 4));
    const step = sweep / curves;
    const handle = (4 / 3) * Math.tan(step / 4);

    this.lineTo(...onTangent(from, 0));
    for (let curve = 0; curve < curves; curve++) {
      const end = from + (curve + 1) * step;
      this.bezierCurveTo(...onTangent(end - step, handle), ...onTangent(end, -handle), ...onTangent(end, 0));
    }
  }

  /** A box on the page that holds the path. */
  pathBounds(): Rect {
    return boundsOf(this.segments.flatMap(({ points }) => points));
  }

  /** The path on the page, as `Path2D` takes it. */
  svgPath(): string {
    return this.segments
      .map(({ operator, points }) => operator.replace('h', 'z').toUpperCase() + points.join(' '))
      .join('');
  }

  /** The path as PDF operators, with `matrix` applied to its points on the page. */
  pathOperators(matrix = IDENTITY): string {
    return this.segments
      .map(
        ({ operator, points }) =>
          `${operands(...points.flatMap((point) => transformPoint(matrix, point)))} ${operator}`,
      )
      .join(' ');
  }

  private place(x: number, y: number): Point {
    return transformPoint(this.matrix, [x, y]);
  }

  private add(operator: 'm' | 'l' | 'c', ...points: Point[]): void {
    this.segments.push({ operator, points });
    this.current = points.at(-1);
  }
}

function clockwiseSweep(from: number, to: number): number {
  return to >= from ? Math.min(to - from, FULL_TURN) : FULL_TURN - ((from - to) % FULL_TURN);
}
