// Things to photograph. All lengths are in millimetres.
import { fillBox, type Pen } from './canvas';

export interface Sheet {
  width: number;
  height: number;
  color: string;
  cornerRadius?: number;
  print: (pen: Pen) => void;
}

interface PageContent {
  heading: string;
  paragraphs: string[];
  /** A blue signature, or a dark picture, at the foot of the page. */
  extra?: 'signature' | 'picture';
}

const INK = '#1c1c20';
const MARGIN = 22;

function write(pen: Pen, text: string, x: number, y: number, size: number, weight = '400'): void {
  pen.save();
  pen.translate(x, y);
  // Canvases space the letters of a tiny font badly, so the font is large and scaled down.
  pen.scale(size / 100, size / 100);
  pen.font = `${weight} 100px Arimo, Arial, sans-serif`;
  pen.fillStyle = INK;
  pen.fillText(text, 0, 0);
  pen.restore();
}

function sign(pen: Pen): void {
  pen.strokeStyle = '#2440b0';
  pen.lineWidth = 0.6;
  pen.beginPath();
  for (let step = 0; step < 200; step++) {
    pen.lineTo(30 + step / 4 + 3 * Math.cos(step / 4), 255 + 5 * Math.sin(step / 4) * Math.cos(step / 37));
  }
  pen.stroke();
}

export function a4Page({ heading, paragraphs, extra }: PageContent): Sheet {
  const lines = paragraphs.flatMap((paragraph) => [...(paragraph.match(/\S.{0,84}(?= |$)/g) ?? []), '']);
  return {
    width: 210,
    height: 297,
    color: '#f4f4f6',
    print(pen) {
      write(pen, heading, MARGIN, 34, 7.5, 'bold');
      lines.forEach((line, index) => write(pen, line, MARGIN, 50 + 5.4 * index, 3.9));
      if (extra === 'signature') sign(pen);
      if (extra === 'picture') fillBox(pen, '#456078', [MARGIN, 175, 166, 95]);
    },
  };
}

export const RECEIPT: Sheet = {
  width: 80,
  height: 220,
  color: '#f1f0ec',
  print(pen) {
    write(pen, 'BAUMARKT', 18, 20, 7, 'bold');
    for (let row = 0; row < 24; row++) {
      write(pen, `Schrauben M${3 + (row % 6)} x ${20 + row}`, 6, 36 + 6.5 * row, 3.6);
      write(pen, `${2 + row},49`, 62, 36 + 6.5 * row, 3.6);
    }
  },
};

function card(print: (pen: Pen) => void): Sheet {
  return { width: 85.6, height: 54, color: '#dbe8dc', cornerRadius: 3.2, print };
}

export const CARD_FRONT = card((pen) => {
  write(pen, 'MUSTERAUSWEIS', 5, 9, 4, 'bold');
  write(pen, 'X00T00012', 57, 9, 4.4, 'bold');
  fillBox(pen, '#b4c0c4', [5, 14, 26, 34]);
  fillBox(pen, '#66717a', [12, 19, 12, 15], 6);
  fillBox(pen, '#66717a', [8, 36, 20, 12], 4);
  ['Name: MUSTER', 'Geboren: 01.01.1990', 'Ort: Musterstadt', 'Gültig bis: 31.12.2035'].forEach((line, row) =>
    write(pen, line, 35, 20 + 8 * row, 3.4),
  );
});

export const CARD_BACK = card((pen) => {
  write(pen, 'Anschrift: Musterweg 1, 12345 Musterstadt', 5, 7, 3.2);
  write(pen, 'Größe: 175 cm', 5, 13, 3.2);
  ['IDD<<X00T000120<<<<<<<<<<<<<<', '9001011<3512319D<<<<<<<<<<<<<4'].forEach((line, row) =>
    write(pen, line, 5, 45 + 5.5 * row, 4.2),
  );
});
