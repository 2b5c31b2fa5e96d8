import { readFileSync } from 'node:fs';
import { decryptOffice } from '../../engine/src/ooxml/encryption/container';
import { samples } from '../engine/samples';
import { partsOf, partText, zip } from '../fixtures/zip';
import { startJourney } from '../preview/journey';
import { devRelayForTests } from '../relay/relay-process';

const relay = devRelayForTests();

/** The sample contract, with two digits of its fee swapped in the text, and a second wordy sentence. */
function contractWithASlip() {
  const file = new Uint8Array(readFileSync(samples.docx.path));
  const body = partText(file, 'word/document.xml')
    .replace('12,484.50 plus', '12,448.50 plus')
    .replace('keep secret', 'keep very secret');
  return zip({
    ...partsOf(file),
    'word/document.xml': body.replace('In order to make', 'And in order to make'),
  });
}

test('a contract is translated, polished, checked, corrected and protected', async () => {
  const { page, tap, pick, share, surface } = await startJourney({
    locale: 'de-DE',
    search: `?relay=${relay.url}`,
  });
  const tapEach = async (...names: (string | RegExp)[]) => {
    for (const name of names) await tap(name);
  };
  const showing = (name: RegExp) => page.getByRole('heading', { name }).waitFor();
  await tap('Importieren');
  await pick('Aus Dateien', { 'Vertrag.docx': contractWithASlip() });

  await tap('Übersetzen');
  await page.getByText('Englisch (erkannt)').waitFor();
  await tap('Übersetzen');
  // The stand-in translator does not know "März", so the guard lists that date first.
  await tap('Übersetzung öffnen');
  await showing(/Deutsch\)$/);

  await tapEach(
    'KI',
    'Formulierung verbessern',
    /in order to make/,
    /keep very secret/,
    '2 Absätze verbessern',
  );
  await tapEach('Zustimmen', 'Alle annehmen', 'Kopie speichern');
  await showing(/\(verbessert\)$/);

  await tapEach('KI', 'Schlussprüfung', 'Mit KI prüfen', /^Im Text steht €12,448.50/, 'Bearbeiten');
  await surface().locator('[contenteditable=true]').getByText('12,448.50').waitFor();
  await tap('Tastatur einblenden');
  await surface().locator('.ProseMirror-focused').waitFor();
  await page.keyboard.type('€12,484.50');
  await tap('Speichern');
  await showing(/\(bearbeitet\)$/);

  await tapEach('Werkzeuge', 'Schützen');
  await page.getByRole('textbox', { name: 'Neues Passwort' }).fill('geheim1');
  await page.getByRole('textbox', { name: 'Passwort wiederholen' }).fill('geheim1');
  await tap('Schützen');
  await page.getByRole('textbox', { name: 'Passwort', exact: true }).fill('geheim1');
  await tapEach('Öffnen', 'Behalten');

  const text = partText(decryptOffice((await share('Teilen')).bytes, 'geheim1'), 'word/document.xml').replace(
    /<[^>]+>/g,
    '',
  );
  expect(text).toContain('[de] The total fee is €12,484.50 plus');
  expect(text).toContain('And to make a change');
});
