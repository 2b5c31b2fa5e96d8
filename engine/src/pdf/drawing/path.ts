import { IDENTITY, multiply, rotation, transformPoint, type Matrix, type Point } from './matrix';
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
