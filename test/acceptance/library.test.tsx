import { screen } from '@testing-library/react-native';
import { launch, tap, type } from '../app/launch';
import { pdf } from '../fixtures/pdf';

test('1. a fresh install shows the empty Library with Import and Scan', async () => {
  await launch();

  expect(await screen.findByText('No documents yet')).toBeVisible();
  expect(screen.getAllByRole('button', { name: 'Import' })).not.toHaveLength(0);
  expect(screen.getAllByRole('button', { name: 'Scan' })).not.toHaveLength(0);
});

test('an imported PDF opens, and its words can be found', async () => {
  const app = await launch();
  await app.importFiles({ 'Lease.pdf': pdf(['The rent', 'The deposit is three times the rent']) });

  await tap('Find in document');
  await type('Find in document', 'rent');

  expect(await screen.findByText('1 of 2')).toBeVisible();
});
