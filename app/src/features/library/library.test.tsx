import { filesIn } from '@folio/test/app/disk';
import { goBack, launch, tap, type } from '@folio/test/app/launch';
import { testPhone } from '@folio/test/app/phone';
import { pdf } from '@folio/test/fixtures/pdf';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

async function libraryOfTwo() {
  const app = await launch();
  await app.importFiles({ 'Notes.txt': 'Notes', 'Prices.csv': 'Prices' });
  await app.document('Prices');
  await waitFor(() => expect(screen.queryByText('Importing…')).not.toBeOnTheScreen());
  return app;
}

test('of several files the good ones are imported, and the bad one is named with its reason', async () => {
  const app = await launch();

  await app.importFiles({ 'Empty.pdf': '', 'Notes.txt': 'Notes' });

  expect(await screen.findByText("This file can't be opened")).toBeVisible();
  expect(screen.getByText(/Empty.pdf\sIt is empty/)).toBeVisible();
  expect(app.folio.library.documents.map(({ name }) => name)).toEqual(['Notes']);
});

test('a file over 200 MB is refused before any of it is copied', async () => {
  const phone = await testPhone();
  const copyTo = jest.fn();
  phone.services.inbox.pickFiles = async () => [{ name: 'Plans.pdf', sizeBytes: 250_000_000, copyTo }];

  await (await launch(phone)).importFiles({});

  expect(await screen.findByText(/larger than 200 MB/)).toBeVisible();
  expect(copyTo).not.toHaveBeenCalled();
});

test('an import on a full disk says so and leaves no file', async () => {
  const phone = await testPhone();
  phone.services.files.freeBytes = async () => 0;

  await (await launch(phone)).importFiles({ 'Notes.txt': 'Notes' });

  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(filesIn(phone.root).filter((file) => /^(documents|scratch)/.test(file))).toEqual([]);
});

test('a renamed Document is shared under its new name', async () => {
  const app = await libraryOfTwo();

  await tap('Options for Prices');
  await tap('Rename');
  await type('Name', 'Preise 1/2027');
  await tap('Save');
  await tap('Options for Preise 1/2027');
  await tap('Share');

  expect(app.phone.services.outbox.share).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Preise 1_2027.csv', mimeType: 'text/csv' }),
  );
});

test('a tap beside a sheet does not lose what was typed in it', async () => {
  const app = await libraryOfTwo();
  await tap('Options for Prices');
  await tap('Rename');
  await type('Name', 'Preise');

  fireEvent.press(screen.getByTestId('beside-sheet'));

  await tap('Save');
  expect(await app.document('Preise')).toBeDefined();
});

test('deleted Documents wait in Recently deleted, where one can be restored', async () => {
  await libraryOfTwo();

  for (const step of ['Select', 'Select all', 'Delete', 'Recently deleted', 'Notes', 'Restore'])
    await tap(step);
  goBack();

  expect(await screen.findByRole('button', { name: 'Options for Notes' })).toBeVisible();
  expect(screen.queryByText('Prices')).toBeNull();
});

test('on a full disk a Document can be deleted for good, to make room', async () => {
  const app = await libraryOfTwo();
  app.phone.services.files.freeBytes = async () => 0;
  app.phone.services.files.writeText = () => Promise.reject(new Error('No space left on device'));

  for (const step of ['Options for Prices', 'Delete']) await tap(step);
  await screen.findByText(/too full for Recently deleted/);
  await tap('Delete');

  await waitFor(() => expect(app.folio.library.documents).toMatchObject([{ name: 'Notes' }]));
});

describe('a PDF from another app', () => {
  async function openedAtPageThree() {
    const app = await launch();
    await app.phone.shareIntoApp({ 'Lease.pdf': pdf(['1', '2', '3', '4', '5', '6']) });
    await tap('Page 1 of 6');
    await tap('Go to page');
    await type(/Page number/, '3');
    await tap('Open');
    await screen.findByLabelText('Page 3 of 6');
    return app;
  }

  test('opens again where the reader left it', async () => {
    await openedAtPageThree();

    goBack();
    await tap(/^Lease/);

    expect(await screen.findByLabelText('Page 3 of 6')).toBeVisible();
  });

  test('comes back at its page when the WebView is killed, and waits to be asked after a second time', async () => {
    const app = await openedAtPageThree();

    app.killWebViews();
    await screen.findByText('Opening…');
    await screen.findByLabelText('Page 3 of 6');
    app.killWebViews();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  });
});
