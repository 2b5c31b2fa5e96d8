import type { LabelledDiagram } from '@folio/contract/engine/diagram';
import type { Point } from '@folio/contract/engine/point';
import { installFont } from '../fonts/load';
import type { Assets } from '../page/context';
import { createCanvas, paperOf } from '../pages/canvas';
import type { PageSource } from '../pages/source';
import { parseFont } from '../pdf/drawing/typeface';
import { layOutDiagram } from './lay-out';
import { FONTS, LINE_HEIGHT, type Box, type Connector } from './scene';

const CORNER_RADIUS = { plain: 0, rounded: 8, pill: 20 };
const BEND_RADIUS = 18;
const ARROW_LENGTH = 9;

/** A diagram as one page, which is drawn afresh at any zoom. */
export async function diagramPage(
  assets: Assets,
  diagram: LabelledDiagram,
  screenWidth?: number,
): Promise<PageSource> {
  const { width, height, boxes, connectors } = await layOutDiagram(assets, diagram, screenWidth);
  await Promise.all(Object.values(FONTS).map((font) => installFont(assets, parseFont(font).face)));
  return {
    pageCount: 1,
    size: () => Promise.resolve({ width, height }),
    draw: (_, { x, y, scale, ...region }) => {
      const canvas = createCanvas(region.width * scale, region.height * scale);
      const paper = paperOf(canvas);
      paper.setTransform(scale, 0, 0, scale, -x * scale, -y * scale);
      Object.assign(paper, { lineWidth: 1.5, textAlign: 'center', textBaseline: 'middle' });
      for (const connector of connectors) paintConnector(paper, connector);
      for (const box of boxes) paintBox(paper, box);
      return Promise.resolve(canvas);
    },
    close: () => {},
  };
}

function paintBox(paper: CanvasRenderingContext2D, { x, y, width, height, shape, label, colors }: Box): void {
  const centre = { x: x + width / 2, y: y + height / 2 };
  paper.beginPath();
  if (shape === 'diamond') {
    paper.moveTo(centre.x, y);
    paper.lineTo(x + width, centre.y);
    paper.lineTo(centre.x, y + height);
    paper.lineTo(x, centre.y);
    paper.closePath();
  } else {
    paper.roundRect(x, y, width, height, CORNER_RADIUS[shape]);
  }
  Object.assign(paper, { fillStyle: colors.fill, strokeStyle: colors.stroke });
  paper.fill();
  paper.stroke();

  Object.assign(paper, { fillStyle: colors.text, font: label.font });
  for (const [index, line] of label.lines.entries()) {
    // A character from one of the phone's own fonts may be wider than it was measured.
    paper.fillText(line, centre.x, centre.y - label.height / 2 + (index + 0.5) * LINE_HEIGHT, label.width);
  }
}

/** The point `length` along the way from one point to another, but no further than half of it. */
function along(from: Point, to: Point, length: number): Point {
  const share = Math.min(0.5, length / Math.hypot(to.x - from.x, to.y - from.y));
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

function paintConnector(paper: CanvasRenderingContext2D, { points, color, hasArrow }: Connector): void {
  Object.assign(paper, { fillStyle: color, strokeStyle: color });
  paper.beginPath();
  for (const [index, point] of points.entries()) {
    const before = along(point, points[index - 1] ?? point, BEND_RADIUS);
    const after = along(point, points[index + 1] ?? point, BEND_RADIUS);
    paper.lineTo(before.x, before.y);
    paper.quadraticCurveTo(point.x, point.y, after.x, after.y);
  }
  paper.stroke();

  const [from, tip] = points.slice(-2);
  if (!hasArrow || !from || !tip) return;
  const angle = Math.atan2(from.y - tip.y, from.x - tip.x);
  paper.beginPath();
  paper.moveTo(tip.x, tip.y);
  for (const side of [angle - 0.45, angle + 0.45])
    paper.lineTo(tip.x + ARROW_LENGTH * Math.cos(side), tip.y + ARROW_LENGTH * Math.sin(side));
  paper.fill();
}
