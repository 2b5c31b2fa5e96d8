import { launch, tap, type } from '@folio/test/app/launch';
import { centreOfCell, formula, xlsx } from '@folio/test/fixtures/xlsx';
import { partText } from '@folio/test/fixtures/zip';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';

const order = xlsx({
  cells: { A1: 2, A2: 3, B1: formula('A1*A2', 6) },
  after:
    '<dataValidations><dataValidation type="list" sqref="C1"><formula1>"open,paid"</formula1></dataValidation></dataValidations>',
  pivot: 'D1:E5',
});

async function viewOrder() {
  const app = await launch();
  await app.importFiles({ 'Order.xlsx': order });
  await screen.findByRole('radio', { name: 'Sheet1' });
  return {
    ...app,
    tapCell: async (name) =>
      (await app.surface('.grid')).locator('.grid').tap({ position: centreOfCell(name) }),
    savedSheet: async (name = 'Order (edited)') =>
      partText(app.bytesOf(await app.document(name)), 'xl/worksheets/sheet1.xml'),
  };
}

async function editOrder() {
  const app = await viewOrder();
  await tap('Edit');
  await screen.findByLabelText('Content of A1');
  return app;
}

test('a cell can be copied in the Viewer', async () => {
  const app = await viewOrder();

  await app.tapCell('B1');
  await tap('Copy');

  await waitFor(async () => expect(await app.phone.services.clipboard.read()).toBe('6'));
});

test('a formula is built from a suggestion and a tapped cell, though the field loses its focus', async () => {
  const app = await editOrder();

  await type('Content of A1', '=su');
  await tap('SUM');
  fireEvent(await screen.findByDisplayValue('=SUM('), 'blur');
  await app.tapCell('A2');
  await screen.findByDisplayValue('=SUM(A2');
  await tap('Save');

  expect(await app.savedSheet()).toContain('<f>SUM(A2)</f><v>3</v></c><c r="B1"><f>A1*A2</f><v>9</v>');
});

test('a choice from a validation list survives the WebView being killed', async () => {
  const app = await editOrder();
  await app.tapCell('C1');
  await tap('Choose from the list');
  await tap('paid');
  const { id } = await app.document('Order');
  await waitFor(() => readFileSync(`${app.phone.root}/documents/${id}/draft-sheet-editor`));

  app.killWebViews();
  await screen.findByLabelText('Content of A1');
  await tap('Save');

  expect(await app.savedSheet()).toContain('<t>paid</t>');
});

test('a locked cell says why', async () => {
  const app = await editOrder();

  await app.tapCell('D2');

  expect(await screen.findByText(/belong to a pivot table/)).toBeVisible();
});

test('a new workbook is saved under its own name', async () => {
  const app = await launch();

  await tap('Create');
  await tap(/New workbook/);
  await type('Content of A1', '5');
  await tap('Save');
  await screen.findByRole('button', { name: 'Share' });

  await waitFor(() => expect(app.folio.library.documents.map(({ name }) => name)).toEqual(['New workbook']));
  expect(partText(app.bytesOf(await app.document('New workbook')), 'xl/worksheets/sheet1.xml')).toContain(
    '<v>5</v>',
  );
});
