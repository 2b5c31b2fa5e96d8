// What lies under and around a sheet. Lengths are in hundredths of the photo's longer side, from its centre.
import { fillBox, type Pen } from './canvas';

type Random = () => number;

const REACH = 90;

function cover(pen: Pen, color: string): void {
  fillBox(pen, color, [-REACH, -REACH, 2 * REACH, 2 * REACH]);
}

const anywhere = (random: Random): number => (2 * random() - 1) * REACH;

export const DESKS = {
  dark: (pen: Pen) => cover(pen, '#35373d'),
  pale: (pen: Pen) => cover(pen, '#ebe8e2'),
  wood(pen: Pen, random: Random): void {
    cover(pen, '#b58a5c');
    for (let grain = 0; grain < 260; grain++) {
      const color = `rgba(80, 45, 15, ${0.25 * random()})`;
      fillBox(pen, color, [anywhere(random) - 50, anywhere(random), 120, 0.1 + 1.5 * random() ** 3]);
    }
  },
  tiles(pen: Pen, random: Random): void {
    cover(pen, '#6d6a66');
    for (let x = -REACH; x < REACH; x += 28) {
      for (let y = -REACH; y < REACH; y += 28)
        fillBox(pen, `hsl(30, 12%, ${62 + 10 * random()}%)`, [x, y, 27, 27]);
    }
  },
  granite(pen: Pen, random: Random): void {
    cover(pen, '#8f8d8c');
    for (let speck = 0; speck < 30_000; speck++) {
      pen.fillStyle = `hsl(20, 4%, ${20 + 55 * random()}%)`;
      pen.fillRect(anywhere(random), anywhere(random), 0.3 + random(), 0.3 + random());
    }
  },
};

/** A notebook, a phone, a cup, pens and a cable. */
export function scatterClutter(pen: Pen, random: Random): void {
  const things = [
    ['#27486e', 26, 36, 1],
    ['#121214', 13, 27, 2],
    ['#e8e4da', 15, 15, 7.5],
    ['#c23a2b', 1.6, 26, 0.8],
    ['#202020', 1.6, 26, 0.8],
  ] as const;
  for (const [color, width, height, radius] of things) {
    pen.save();
    pen.rotate(2 * Math.PI * random());
    pen.translate(28 + 14 * random(), 0);
    pen.rotate(Math.PI * random());
    fillBox(pen, color, [-width / 2, -height / 2, width, height], radius);
    pen.restore();
  }
  pen.strokeStyle = '#18181a';
  pen.lineWidth = 0.8;
  pen.beginPath();
  pen.moveTo(-REACH, anywhere(random));
  pen.bezierCurveTo(-20, anywhere(random), 20, anywhere(random), REACH, anywhere(random));
  pen.stroke();
}
