import { centreOfCell, formula, xlsx } from '../fixtures/xlsx';
import { partText } from '../fixtures/zip';
import { startJourney } from '../preview/journey';

const EUROS = '#,##0.00\\ "€"';

const quotation = xlsx({
  name: 'Angebot',
  cells: {
    ...{ A1: 'Beratung', B1: 2, C1: { value: 100, format: EUROS }, D1: formula('B1*C1', 200, EUROS) },
    ...{ A2: 'MwSt.', C2: { value: 0.19, format: '0%' }, D2: formula('ROUND(D1*C2,2)', 38, EUROS) },
    ...{ A3: 'Gesamt', D3: formula('SUM(D1:D2)', 238, EUROS) },
  },
});

test('a new price in a quotation takes the VAT and the total with it, also into the PDF', async () => {
  const { page, tap, pick, share, surface } = await startJourney({ locale: 'de-DE' });

  await tap('Importieren');
  await pick('Aus Dateien', { 'Angebot.xlsx': quotation });
  await tap('Bearbeiten');
  await page.getByLabel('Inhalt von A1').waitFor();
  await surface()
    .locator('.grid')
    .tap({ position: centreOfCell('C1') });
  await page.getByLabel('Inhalt von C1').fill('1.234,50');
  await tap('Eingeben');
  await tap('Speichern');
  await page.getByRole('heading', { name: 'Angebot (bearbeitet)' }).waitFor();
  const copy = await share('Teilen');
  await tap('Werkzeuge');
  await tap('Umwandeln');
  await page.getByText('Umwandeln in').waitFor();
  await tap('Umwandeln');
  await surface().getByText('2.938,11').waitFor();
  const sent = await share('Teilen');

  const results = partText(copy.bytes, 'xl/worksheets/sheet1.xml').matchAll(/<\/f><v>(.*?)</g);
  expect([...results].map(([, result]) => Number(result))).toEqual([2469, 469.11, 2938.11]);
  expect(sent.name).toBe('Angebot (bearbeitet).pdf');
});
