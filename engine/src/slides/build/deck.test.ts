import { nodeContext } from '@folio/test/engine/context';
import { partsOf, partText } from '@folio/test/fixtures/zip';
import fc from 'fast-check';
import { parsePart } from '../../ooxml/xml';
import { buildDeck } from './deck';

const slide = (content) => ({
  layout: 'bullets',
  title: 'Title',
  subtitle: '',
  bullets: [],
  columns: [],
  ...content,
});
const deck = (slides, more = {}) =>
  buildDeck(nodeContext().assets, {
    slides: slides.map(slide),
    theme: 'harbour',
    footer: 'AI-generated',
    ...more,
  });
const firstSlide = async (content, more?) => partText(await deck([content], more), 'ppt/slides/slide1.xml');
const sizesIn = (xml: string) => [...xml.matchAll(/sz="(\d+)"/g)].map(([, size]) => Number(size) / 100);

test('there is one slide for each of the outline’s, and each has the label in its footer', async () => {
  const file = await deck(
    ['title', 'section', 'bullets', 'twoColumn', 'closing'].map((layout) => ({ layout })),
  );

  const slides = Object.keys(partsOf(file)).filter((name) => name.startsWith('ppt/slides/slide'));

  expect(slides.map((name) => /type="ftr".*?<a:t>(.*?)</.exec(partText(file, name))[1])).toEqual(
    Array(5).fill('AI-generated'),
  );
});

test('text that fits takes its place, size and colour from the layout', async () => {
  expect(await firstSlide({ bullets: ['One', 'Two'] })).not.toMatch(/xfrm|sz=|Clr/);
});

test('six long bullets are set smaller, all alike', async () => {
  const bullets = Array(6).fill(
    'Die Wirtschaftlichkeitsberechnung berücksichtigt Einspeisevergütung, Eigenverbrauch und Instandhaltungsrücklagen.',
  );

  expect(sizesIn(await firstSlide({ bullets }))).toEqual(Array(6).fill(18));
});

test('a title shrinks sooner than break a long word', async () => {
  expect(
    sizesIn(await firstSlide({ title: 'Wirtschaftlichkeitsberechnung' }, { theme: 'meadow' }))[0],
  ).toBeLessThan(20);
});

test('text that fits at no size is refused', async () => {
  await expect(deck([{ bullets: Array(60).fill('A point') }])).rejects.toMatchObject({
    code: 'slideTooFull',
  });
});

test('the logo keeps its proportions', async () => {
  const file = await deck([{}], {
    logo: { bytes: new Uint8Array(1), type: 'png', widthPx: 900, heightPx: 100 },
  });

  const [, width, height] = /<p:pic>.*?cx="(\d+)" cy="(\d+)"/.exec(
    partText(file, 'ppt/slideMasters/slideMaster1.xml'),
  );

  expect(width / height).toBeCloseTo(9);
});

test('any title stays text', async () => {
  const staysText = fc.asyncProperty(fc.stringMatching(/^[<>&"'/a:t!ü]{1,20}$/), async (title) => {
    expect(parsePart(await firstSlide({ title })).text).toBe(`${title}AI-generated1`);
  });
  await fc.assert(staysText, { seed: 1, numRuns: 10 });
});
