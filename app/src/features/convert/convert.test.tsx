import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { launch, tap, type } from '../../../../test/app/launch';
import type { NamedFiles } from '../../../../test/app/phone';
import { pdf } from '../../../../test/fixtures/pdf';
import { formula, xlsx } from '../../../../test/fixtures/xlsx';

async function view(files: NamedFiles) {
  const app = await launch();
  await app.importFiles(files);
  await screen.findByRole('button', { name: 'Share' });
  return app;
}

async function openTool(name: RegExp) {
  await tap('Tools');
  await tap(name);
}

const expectNewest = ({ folio }, facts: object) =>
  waitFor(() => expect(folio.library.documents[0]).toMatchObject(facts));

test('the chosen sheets of a workbook become a PDF of the same name', async () => {
  const app = await view({
    'Offer.xlsx': xlsx([{ cells: { A1: 'Price' } }, { name: 'Costs', cells: { A1: 1 } }]),
  });
  await openTool(/^Convert/);
  fireEvent(await screen.findByLabelText('Costs'), 'valueChange', false);
  await tap('Convert');

  await expectNewest(app, { name: 'Offer', format: 'pdf', pageCount: 1 });
});

test('cells that are out of date are named before a workbook is converted', async () => {
  await view({ 'Rates.xlsx': xlsx({ cells: { B2: formula('WEBSERVICE(A1)') } }) });
  await openTool(/^Convert/);
  await tap('Convert');

  expect(await screen.findByText(/Sheet1!B2/)).toBeOnTheScreen();
});

test('a protected PDF stays protected as Word, and becomes pictures only after a question', async () => {
  const app = await view({ 'Contract.pdf': pdf(['Notice period']) });
  await openTool(/^Protect/);
  await type('New password', 'secret1');
  await type('Repeat the password', 'secret1');
  await tap('Protect');
  await type('Password', 'secret1');
  await tap('Open');
  await tap('Delete for good');
  await screen.findByRole('button', { name: 'Share' });

  await openTool(/^Convert/);
  await tap(/^JPEG/);
  await tap('Convert');
  await screen.findByText('Convert without a password?');
  await tap('Cancel');
  await tap(/^Word/);
  await tap('Convert');

  await expectNewest(app, { format: 'docx', encrypted: true });
});

test('a text file is printed as a PDF that does not stay in the Library', async () => {
  const { phone, folio } = await view({ 'Notes.txt': 'Call back' });
  const printed = jest.fn();
  jest
    .mocked(phone.services.outbox.printPdf)
    .mockImplementation(async (path) => printed(readFileSync(`${phone.root}/${path}`, 'latin1')));
  await tap('More');
  await tap('Print');

  await waitFor(() => expect(printed).toHaveBeenCalledWith(expect.stringMatching(/^%PDF/)));
  expect(folio.library.documents).toHaveLength(1);
});
