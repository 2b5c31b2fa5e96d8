import { seededRandom } from '@folio/dev/samples/photos/canvas';
import { createCanvas } from '@napi-rs/canvas';
import { documentFile } from '../engine/page';
import { fieldValues, readPdf } from '../engine/pdf';
import { formPdf } from '../fixtures/pdf-form';
import { startJourney } from '../preview/journey';

/** A photo whose grain makes it about 2 MB. */
function receiptPhoto(seed: number) {
  const canvas = createCanvas(1200, 1600);
  const pen = canvas.getContext('2d');
  const pixels = pen.createImageData(canvas.width, canvas.height);
  const random = seededRandom(seed);
  pixels.data.forEach((_, index) => (pixels.data[index] = index % 4 === 3 ? 255 : 200 + 40 * random()));
  pen.putImageData(pixels, 0, 0);
  return canvas.toBuffer('image/jpeg', 100);
}

test('a form is filled in and signed, gets two receipts, and is shared under 3 MB', async () => {
  const { page, tap, pick, share } = await startJourney({ locale: 'de-DE' });
  const showing = (name: RegExp) => page.getByRole('heading', { name }).waitFor();
  await tap('Importieren');
  await pick('Aus Dateien', {
    'Antrag.pdf': formPdf(),
    'Taxi.jpg': receiptPhoto(1),
    'Hotel.jpg': receiptPhoto(2),
  });

  await tap('Antrag');
  await tap('Bearbeiten');
  await tap('Ausfüllen');
  await page.getByRole('textbox', { name: 'Name' }).fill('Müller');
  await tap('Fertig');
  await tap('Unterschrift');
  const pad = page.getByRole('dialog').getByLabel('Unterschreiben Sie mit dem Finger');
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 90 }, targetPosition: { x: 220, y: 40 }, steps: 12 });
  await tap('Speichern und einfügen');
  await tap('Speichern');
  await tap('Änderbar lassen');
  await showing(/\(bearbeitet\)$/);

  await tap('Werkzeuge');
  await tap('Zusammenfügen');
  await tap('Taxi');
  await tap('Hotel');
  await tap('Fertig');
  await tap('Zusammenfügen');
  await showing(/\(zusammengefügt\)$/);

  await tap('Werkzeuge');
  await tap('Verkleinern');
  await page.getByLabel('Höchstgröße in MB').fill('3');
  await tap('Verkleinern');
  await showing(/\(verkleinert\)$/);
  const { bytes } = await share('Teilen');

  const shared = await readPdf(documentFile('pdf', bytes));
  expect(bytes.length).toBeLessThan(3_000_000);
  expect(shared.pages).toHaveLength(3);
  expect(fieldValues(shared)).toMatchObject({ Name: ['Müller'] });
});

test('after a tap on the page with the text tool, typing starts at once', async () => {
  const { page, tap, pick } = await startJourney();
  await tap('Import');
  await pick('From Files', { 'Form.pdf': formPdf() });
  await tap('Annotate');
  await tap('Text');
  await page.getByText('Tap the page.').waitFor();

  await page.locator('iframe').last().tap();
  await page.getByRole('textbox', { name: 'Text' }).waitFor();
  await page.keyboard.type('Paid');

  expect(await page.getByRole('textbox', { name: 'Text' }).inputValue()).toBe('Paid');
});
