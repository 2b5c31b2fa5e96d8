import { goBack, launch, tap, type } from '@folio/test/app/launch';
import { testPhone } from '@folio/test/app/phone';
import { docx, paragraph } from '@folio/test/fixtures/docx';
import { pdf } from '@folio/test/fixtures/pdf';
import { partText } from '@folio/test/fixtures/zip';
import { devRelayForTests } from '@folio/test/relay/relay-process';
import { screen } from '@testing-library/react-native';

const relay = devRelayForTests();

async function viewing(name: string, content: Uint8Array) {
  const app = await launch(await testPhone({ relayUrl: relay.url }));
  await app.importFiles({ [name]: content });
  return app;
}

test('a diagram of the editor’s paragraph is inserted after it, and marks the copy', async () => {
  const app = await viewing('Process.docx', docx(paragraph('We check, we ship.') + paragraph('The end.')));

  for (const step of ['Edit', 'Insert', /^Text to diagram/, 'Generate', 'Agree']) await tap(step);
  await screen.findByText('Save as image');
  await tap('Insert');
  await tap('Save');

  const copy = await app.document('Process (edited)');
  expect(partText(app.bytesOf(copy), 'word/document.xml')).toMatch(/we ship\..*<w:drawing.*The end\./s);
  expect(copy.aiGenerated).toBe(true);
});

test('a diagram survives a restart, and marks the PDF that it is then put on', async () => {
  const first = await viewing('Process.pdf', pdf(['Process']));
  for (const step of ['AI', /^Text to diagram/]) await tap(step);
  await type('Text', 'We check, we ship.');
  for (const step of ['Generate', 'Agree', 'Save as image']) await tap(step);
  await first.document('Process (Flow chart)');
  first.quit();

  const app = await launch(first.phone);
  for (const step of ['Process', 'AI', /^Text to diagram/, /^Open your last diagram/, 'Insert', 'Save'])
    await tap(step);

  expect(await app.document('Process (edited)')).toMatchObject({ aiGenerated: true });
});

describe('leaving the form', () => {
  async function typeText() {
    await launch(await testPhone({ relayUrl: relay.url }));
    for (const step of ['Create', /^Text to diagram/]) await tap(step);
    await type('Text', 'We check, we ship.');
    await screen.findByText('18 characters');
  }

  test('asks before typed text is lost', async () => {
    await typeText();

    goBack();

    expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('asks nothing once the text has become a diagram', async () => {
    await typeText();
    for (const step of ['Generate', 'Agree']) await tap(step);
    await screen.findByText('Save as image');
    goBack();
    await screen.findByText('Open your last diagram');

    goBack();

    expect(await screen.findByText('No documents yet')).toBeVisible();
  });
});
