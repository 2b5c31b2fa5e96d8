import type { Page } from 'playwright-core';
import { greysIn, jpegsByPage } from '../engine/pictures';
import { startJourney } from '../preview/journey';
import type { Preview } from '../preview/preview';

const SAVING_MS = 100_000;

const WATERMARK_ON_BLACK = 60;

/** Where the sample card has it, in shares of the card's size. */
const SERIAL_NUMBER = [0.665, 0.1, 0.28, 0.08];

async function scanPages({ tap, page }: Preview, first: number, last: number) {
  for (let number = first; number <= last; number++) {
    await page.getByText(`Halten Sie das Telefon über Seite ${number}`).waitFor();
    await tap('Foto aufnehmen');
  }
  await page.getByRole('button', { name: `${last} Seiten`, disabled: false }).waitFor();
}

async function dragOver(page: Page, label: string, [x, y, width, height]: number[]) {
  const box = (await page.getByLabel(label).boundingBox())!;
  await page.mouse.move(box.x + (x - 0.02) * box.width, box.y + (y - 0.02) * box.height);
  await page.mouse.down();
  await page.mouse.move(box.x + (x + width + 0.02) * box.width, box.y + (y + height + 0.02) * box.height, {
    steps: 5,
  });
  await page.mouse.up();
}

test(
  'scan 12 pages, get interrupted after 7, go on, and later find a clause from the Library',
  async () => {
    const app = await startJourney({ locale: 'de-DE' });
    const { page, tap } = app;
    await tap('Scannen');
    await scanPages(app, 1, 7);

    await page.reload();
    await tap('Scannen');
    await tap('Fortfahren');
    await scanPages(app, 8, 12);
    await tap('Prüfen');
    await tap('Speichern');
    await tap('PDF speichern');
    await app.control('Im Dokument suchen').waitFor({ timeout: SAVING_MS });

    await tap(/back/i);
    await page.getByRole('textbox', { name: 'Suchen' }).fill('Muellabfuhr');
    await tap('Müllabfuhr');

    await app.control(/^Seite 5 von 12/).waitFor();
    expect(await page.getByRole('heading').last().textContent()).toMatch(/^Mietvertrag \d{4}-\d\d-\d\d$/);
  },
  2 * SAVING_MS,
);

test('copy an ID with its serial number blacked out and a watermark for the landlord', async () => {
  const { page, tap, share } = await startJourney({ locale: 'de-DE' });
  await tap('Erstellen');
  await tap('Ausweiskopie');
  await tap('Foto aufnehmen');
  await page.getByText('Drehen Sie die Karte um').waitFor();
  await tap('Foto aufnehmen');

  await page.getByLabel('Wasserzeichen (optional)').fill('Kopie nur für den Vermieter');
  await page.getByRole('button', { name: 'Schwärzen' }).first().tap();
  await dragOver(page, 'Der Ausweis', SERIAL_NUMBER);
  await tap('Fertig');
  await tap('PDF speichern');
  const { name, bytes } = await share('Teilen');

  const [sides] = await jpegsByPage(bytes);
  expect(name).toMatch(/^Ausweiskopie .*\.pdf$/);
  expect(sides).toHaveLength(2);
  expect((await greysIn(sides[0], SERIAL_NUMBER)).filter((grey) => grey > WATERMARK_ON_BLACK)).toEqual([]);
});
