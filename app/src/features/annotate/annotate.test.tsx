import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { launch, tap, type } from '../../../../test/app/launch';
import { fieldValues, readPdf } from '../../../../test/engine/pdf';
import { formPdf } from '../../../../test/fixtures/pdf-form';

async function annotate(form = formPdf()) {
  const app = await launch();
  await app.importFiles({ 'Form.pdf': form });
  await tap('Annotate');
  return app;
}

test('a form is filled in field by field and saved as a copy', async () => {
  const app = await annotate();
  await tap('Fill in');
  await type('Name', 'Müller');
  await tap('Next field');
  await type('IBAN', 'DE89');
  await tap('Save');
  await tap('Keep editable');

  const { localPath } = await app.document('Form (edited)');
  const copy = await readPdf({ path: `${app.phone.root}/${localPath}` });
  expect(fieldValues(copy)).toMatchObject({ Name: ['Müller'], IBAN: ['DE89'] });
});

test('a signature is drawn once and offered from then on', async () => {
  await annotate();
  await tap('Sign');
  await screen.findByText('Save and place');
  fireGestureHandler(
    getByGestureTestId('signature'),
    [10, 40, 70, 100, 130].map((x) => ({ x, y: x % 60 })),
  );
  await tap('Save and place');
  await tap('Done');
  await tap('Sign');

  expect(await screen.findByLabelText('Place signature 1')).toBeOnTheScreen();
});

test('a form whose sums need scripts is explained first', async () => {
  await annotate(formPdf({ formEntries: '/CO [5 0 R]' }));

  expect(await screen.findByText(/sums won’t update/)).toBeOnTheScreen();
});
