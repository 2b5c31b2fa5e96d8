import { around, boxOf, turned, type Box } from '../layout/boxes';
import type { PageMarks } from '../layout/model';
import { prevailing } from '../layout/statistics';
import type { TextArea } from './areas';
import { fit, type SetText } from './fit';
import { edgesOf, roomFor } from './room';

export interface SetArea {
  area: TextArea;
  texts: SetText[];
}

/** A paragraph that has to shrink further than this does not take its neighbours with it. */
const MIN_SHARED_SCALE = 0.8;

/** Finds the place of each word that is redrawn. Text grows into free room first, and only then gets smaller. */
export function arrange(areas: TextArea[], marks: PageMarks, fields: Box[]): SetArea[] {
  const { size, rules, fills, pictures, shapes } = marks;
  const outlines = [boxOf({ x: 0, y: 0, ...size }), ...fills, ...pictures, ...shapes, ...fields].flatMap(
    edgesOf,
  );
  const graphics = [...rules, ...outlines];
  const taken = new Map<TextArea, Box[]>(areas.map((area) => [area, area.lines]));

  const fitted = areas
    .filter(({ isRedrawn }) => isRedrawn)
    .map((area) => {
      const otherText = Array.from(taken).flatMap(([other, boxes]) =>
        other === area ? [] : boxes.map((box) => turned(box, other.angle - area.angle)),
      );
      const room = roomFor(area, [...otherText, ...graphics.map((box) => turned(box, -area.angle))]);
      const { scale, texts } = fit(area, room);
      taken.set(area, [...area.lines, around(texts)]);
      return { area, room, scale, texts, kind: kindOf(area) };
    });

  return fitted.map(({ area, room, scale, texts, kind }) => {
    const alike = fitted.filter((other) => kind && other.kind === kind && other.scale >= MIN_SHARED_SCALE);
    const shared = Math.min(scale, ...alike.map((other) => other.scale));
    return { area, texts: shared < scale ? fit(area, room, shared).texts : texts };
  });
}

/** Paragraphs of running text that had one size get one size again. */
function kindOf({ lines, spans }: TextArea): string | undefined {
  return lines.length > 1 ? prevailing(spans, ({ look }) => `${look.font} ${look.size}`) : undefined;
}
