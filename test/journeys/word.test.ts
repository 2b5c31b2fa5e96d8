import { bodyOf, docx, heading, paragraph, run } from '../fixtures/docx';
import { startJourney } from '../preview/journey';

test('a new user imports a Word file, changes a word and shares the copy', async () => {
  const { page, control, tap, pick, share, surface } = await startJourney();
  await page.getByText('No documents yet').waitFor();
  await control('Scan').waitFor();

  await tap('Import');
  await pick('From Files', { 'Offer.docx': docx(heading('Offer'), paragraph('Total: 100')) });
  await tap('Edit');
  await control('Bold').waitFor();
  await surface().locator('p', { hasText: 'Total' }).tap();
  for (const key of ['Backspace', 'Backspace', 'Backspace']) await page.keyboard.press(key);
  await tap('Underline');
  await tap('Show keyboard');
  await surface().locator('.ProseMirror-focused').waitFor();
  await page.keyboard.type('120');
  await tap('Save');
  await page.getByRole('heading', { name: 'Offer (edited)' }).waitFor();
  const copy = await share('Share');

  expect(copy.name).toBe('Offer (edited).docx');
  expect(bodyOf(copy.bytes)).toBe(
    heading('Offer') + paragraph('Total: ', run('120', '<w:u w:val="single"/>')),
  );
});
