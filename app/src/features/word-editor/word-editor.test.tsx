import { goBack, launch, tap, type } from '@folio/test/app/launch';
import { replaceLastWord } from '@folio/test/app/word-editor';
import { bodyOf, docx, paragraph, paragraphWith } from '@folio/test/fixtures/docx';
import { protectOffice } from '@folio/test/fixtures/protect-office';
import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

const offer = docx(paragraph('Total: 100'));

async function editOffer() {
  const app = await launch();
  await app.importFiles({ 'Offer.docx': offer });
  await tap('Edit');
  await replaceLastWord(app, 'unpaid');
  return app;
}

async function draftOf(app) {
  const { id } = await app.document('Offer');
  return waitFor(() => readFileSync(`${app.phone.root}/documents/${id}/draft-word-editor`, 'latin1'));
}

const savedBody = async (app) => bodyOf(app.bytesOf(await app.document('Offer (edited)')));
const names = (app) => app.folio.library.documents.map(({ name }) => name);

describe('leaving with changes', () => {
  test('Cancel stays in the editor, and Save copy then saves them', async () => {
    const app = await editOffer();

    goBack();
    await tap('Cancel');
    await waitFor(() => expect(screen.queryByText('Save your changes?')).not.toBeOnTheScreen());
    goBack();
    await tap('Save copy');

    expect(await savedBody(app)).toBe(paragraph('Total: unpaid'));
  });

  test('Discard goes back to the Viewer and saves nothing', async () => {
    const app = await editOffer();

    goBack();
    await tap('Discard');

    expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
    expect(names(app)).toEqual(['Offer']);
  });
});

describe('drafts', () => {
  test('after the app was killed, the changes are offered', async () => {
    const killed = await editOffer();
    await draftOf(killed);
    killed.quit();

    const app = await launch(killed.phone);
    await tap(/^Offer/);
    await tap('Edit');
    await tap('Continue');
    await tap('Save');

    expect(await savedBody(app)).toBe(paragraph('Total: unpaid'));
  });

  test('after the WebView was killed, the changes come back by themselves', async () => {
    const app = await editOffer();
    await draftOf(app);

    app.killWebViews();
    await screen.findByRole('button', { name: 'Save', disabled: true });
    await tap('Save');

    expect(await savedBody(app)).toBe(paragraph('Total: unpaid'));
  });

  test('neither the draft nor the copy of a protected file lies on disk in the clear', async () => {
    const app = await launch();
    await app.importFiles({ 'Offer.docx': protectOffice(offer, 'secret1') });
    await type('Password', 'secret1');
    await tap('Open');
    await tap('Edit');
    await replaceLastWord(app, 'unpaid');

    const draft = await draftOf(app);
    await tap('Save');

    expect(draft).not.toContain('unpaid');
    expect(await app.document('Offer (edited)')).toMatchObject({ encrypted: true });
  });
});

test('a format panel shows and changes the paragraph', async () => {
  const app = await editOffer();

  await tap('Paragraph format');
  await tap('Centre');
  await screen.findByRole('button', { name: 'Centre', selected: true });
  await tap('Save');

  expect(await savedBody(app)).toBe(paragraphWith('<w:jc w:val="center"/>', 'Total: unpaid'));
});

test('found words can be replaced', async () => {
  const app = await editOffer();

  await tap('Find and replace');
  await type('Find in document', 'total');
  await type('Replace with', 'Sum');
  await tap('All');
  await screen.findByText('No matches');
  await tap('Save');

  expect(await savedBody(app)).toBe(paragraph('Sum: unpaid'));
});

test('a new document is saved under its own name, with no empty one left beside it', async () => {
  const app = await launch();
  await tap('Create');
  await tap(/^New Word document/);

  await replaceLastWord(app, 'Hello');
  await tap('Save');

  await screen.findByRole('button', { name: 'Edit' });
  await waitFor(() => expect(names(app)).toEqual(['New document']));
  expect(bodyOf(app.bytesOf(await app.document('New document')))).toBe(paragraph('Hello'));
});
