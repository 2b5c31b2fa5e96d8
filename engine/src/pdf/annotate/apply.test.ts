import { nodeContext } from '../../../../test/engine/context';
import { fieldValues } from '../../../../test/engine/pdf';
import { pdf } from '../../../../test/fixtures/pdf';
import { formPdf } from '../../../../test/fixtures/pdf-form';
import { measureText } from '../drawing/shaping';
import { parsePdf } from '../file/load';
import { plainBytesOf } from '../file/save';
import { fieldShapes } from '../forms/field-shapes';
import { readFields } from '../forms/fields';
import { applyEdits } from './apply';

const { assets } = nodeContext();

async function saved(bytes, { marks = [], values = {}, flattens = false }) {
  const changed = await applyEdits(
    assets,
    await parsePdf(bytes),
    { marks, values: Object.entries(values) },
    flattens,
  );
  return parsePdf(await plainBytesOf(changed));
}

async function shapesOfField(name, value) {
  const { facts, widgets } = readFields(await parsePdf(formPdf())).find((field) => field.facts.name === name);
  return fieldShapes(assets, facts, widgets[0], [value]);
}

test.each([
  [0, [110, 680]],
  [90, [120, 210]],
  [180, [490, 220]],
  [270, [480, 690]],
])(
  'on a cropped page turned by %i degrees, a dot near the top left corner lands at %j',
  async (degrees, point) => {
    const page = { entries: `/CropBox [100 200 500 700] /Rotate ${degrees}` };
    const dot = { kind: 'ink', page: 0, strokes: [[[10, 20]]], color: 'blue', width: 2 };

    const { pages } = await saved(pdf([page]), { marks: [dot] });

    expect(pages[0].dicts('Annots')[0].get('InkList')).toEqual([point]);
  },
);

test('every kind of field keeps what was entered', async () => {
  const values = {
    Name: ['Müller Şahin Łódź €'],
    IBAN: ['DE89'],
    Agreed: ['Ja'],
    Size: ['groß'],
    Country: ['PL'],
  };

  expect(fieldValues(await saved(formPdf(), { values }))).toEqual(values);
});

test('only the chosen radio button shows as on', async () => {
  const fields = readFields(await saved(formPdf(), { values: { Size: ['groß'] } }));
  const { widgets } = fields.find(({ facts }) => facts.name === 'Size');

  expect(widgets.map(({ annotation }) => annotation.name('AS'))).toEqual(['Off', 'groß']);
});

test('a filled form loses its XFA twin, which would show the old values', async () => {
  const { catalog } = await saved(formPdf({ formEntries: '/XFA 4 0 R' }), { values: { Name: ['New'] } });

  expect(catalog.dict('AcroForm').get('XFA')).toBeUndefined();
});

test('flattening leaves neither fields nor annotations', async () => {
  const signature = { kind: 'ink', page: 0, strokes: [[[10, 20]]], color: 'blue', width: 2 };

  const { catalog, pages } = await saved(formPdf(), { marks: [signature], flattens: true });

  expect([catalog.get('AcroForm'), pages[0].list('Annots')]).toEqual([undefined, []]);
});

test('a comb has one character in the middle of each cell', async () => {
  const shapes = await shapesOfField('IBAN', 'W1.');

  expect(shapes.map(({ x, text, font }) => (x + measureText(text, font).width / 2).toFixed(1))).toEqual([
    '12.5',
    '37.5',
    '62.5',
  ]);
});

test('text that is too long for its field is made smaller, not cut off', async () => {
  const [{ x, text, font }] = await shapesOfField('Name', '1.234.567,89 '.repeat(5));

  expect(x + measureText(text, font).width).toBeLessThanOrEqual(200);
});

test('a choice shows its label, not its value', async () => {
  expect(await shapesOfField('Country', 'PL')).toMatchObject([{ text: 'Poland' }]);
});

test('a radio button that is on stays on, though its group names no value', async () => {
  const form = await parsePdf(formPdf({ formEntries: '/NeedAppearances true' }));
  const [, second] = readFields(form).find(({ facts }) => facts.name === 'Size').widgets;
  second.annotation.set('AS', 'groß');

  await applyEdits(assets, form, { marks: [], values: [['Name', ['Ada']]] }, false);

  expect(second.annotation.name('AS')).toBe('groß');
});
