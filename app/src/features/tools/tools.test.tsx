import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launch, tap, type } from '../../../../test/app/launch';
import { pdf } from '../../../../test/fixtures/pdf';

async function openTool(name: RegExp, pages = ['One', 'Two', 'Three']) {
  const app = await launch();
  await app.importFiles({ 'Offer.pdf': pdf(pages) });
  await screen.findByRole('button', { name: 'Share' });
  await tap('Tools');
  await tap(name);
  return app;
}

const expectShownPages = (app, texts: string[]) =>
  waitFor(async () =>
    expect(await (await app.surface('.page-text')).locator('.page-text').allTextContents()).toEqual(texts),
  );

test('Split names a wrong range, and makes a Document of each right one', async () => {
  const app = await openTool(/^Split/);
  await type('Page ranges', '1-2, 7');
  await tap('Split');
  expect(await screen.findByText(/“7” is outside the document/)).toBeOnTheScreen();

  await type('Page ranges', '1 – 2; 3');
  await tap('Split');
  expect(await app.document('Offer (pages 1–2)')).toMatchObject({ pageCount: 2 });
  expect(await app.document('Offer (page 3)')).toMatchObject({ pageCount: 1 });
});

test('Merge takes a file that is not in the Library yet', async () => {
  const app = await openTool(/^Merge/, ['One']);
  app.phone.willPick({ 'Annex.pdf': pdf(['Annex']) });

  await tap('From Files');

  expect(await screen.findByRole('checkbox', { name: /^Annex/ })).toBeChecked();
});

test('pages can be sorted with a screen reader, without dragging', async () => {
  const app = await openTool(/^Sort pages/);
  fireEvent(await screen.findByLabelText(/^Page 3, at/), 'accessibilityAction', {
    nativeEvent: { actionName: 'earlier' },
  });
  await tap(/^Page 1, at/);
  await tap('Delete');
  await tap('Save');

  await expectShownPages(app, ['Three', 'Two']);
});

async function protect() {
  const app = await openTool(/^Protect/);
  await type('New password', 'secret1');
  await type('Repeat the password', 'secret1');
  await tap('Protect');
  return app;
}

test('whoever does not open the protected copy is not asked to delete the original', async () => {
  await protect();

  await tap('Close');

  expect(await screen.findByRole('button', { name: 'Options for Offer (protected)' })).toBeVisible();
  expect(screen.queryByText('Delete for good')).not.toBeOnTheScreen();
});

test('after protecting, neither the password nor the original need be left anywhere', async () => {
  const { folio } = await protect();
  await type('Password', 'secret1');
  await tap('Open');
  await tap('Delete for good');

  await waitFor(() =>
    expect(folio.library.documents).toMatchObject([{ name: 'Offer (protected)', encrypted: true }]),
  );
  expect(JSON.stringify([folio.jobs.state.getState(), folio.library.documents])).not.toContain('secret1');
});
