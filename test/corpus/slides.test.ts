import { THEME_NAMES } from '@folio/contract/slides/themes';
import path from 'node:path';
import { tempFolder } from '../temp-folder';
import { engine } from './corpus';
import { libreOffice, ooxmlFaults, popplerText } from './readers';

const bullets = ['Eigenverbrauch & Einspeisung', 'Förderung <2027>'];
const slides = [
  { layout: 'title', title: 'Solardächer', subtitle: 'Kosten und Nutzen' },
  { layout: 'section', title: 'Wirtschaftlichkeit' },
  { title: 'Was zählt', bullets },
  {
    layout: 'twoColumn',
    title: 'Kaufen oder pachten?',
    columns: ['Kaufen', 'Pachten'].map((heading) => ({ heading, bullets })),
  },
  { layout: 'closing', title: 'Nächste Schritte', bullets },
];

const decks: string[] = [];

beforeAll(async () => {
  const request = {
    do: 'slides',
    slides,
    files: [path.join(__dirname, '../../app/assets/images/icon.png')],
    out: tempFolder(),
  };
  for (const theme of THEME_NAMES) decks.push((await engine({ ...request, theme })).files[0]);
});

test('no theme gives PowerPoint anything to repair', () => {
  expect(decks.map((deck) => ooxmlFaults(deck))).toEqual(Array(6).fill([]));
});

test('LibreOffice shows the label on every slide of every theme', () => {
  const labelCounts = libreOffice(decks, 'pdf').map((pdf) => popplerText(pdf).match(/AI-generated/g)?.length);

  expect(labelCounts).toEqual(Array(6).fill(slides.length));
});
