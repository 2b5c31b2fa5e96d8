export type Pen = CanvasRenderingContext2D;

/** Makes a canvas of this size, in a browser or in Node, and gives its context. */
export type NewPen = (width: number, height: number) => Pen;

/** Numbers from 0 to 1 that are the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 2654435761);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function fillBox(pen: Pen, color: string, [x, y, width, height]: Box, radius = 0): void {
  pen.fillStyle = color;
  pen.beginPath();
  pen.roundRect(x, y, width, height, radius);
  pen.fill();
}

type Box = [x: number, y: number, width: number, height: number];
