import { screen } from '@testing-library/react-native';
import { launch, tap, type } from '../app/launch';
import { pdf } from '../fixtures/pdf';

test('11. a protected PDF asks for its password, rejects a wrong one and opens with the right one', async () => {
  const app = await launch();
  await app.importFiles({ 'Contract.pdf': pdf(['Notice period']) });
  await screen.findByRole('button', { name: 'Share' });
  await tap('Tools');
  await tap(/^Protect/);
  await type('New password', 'secret1');
  await type('Repeat the password', 'secret1');
  await tap('Protect');
  await tap('Close');
  app.quit();

  const restarted = await launch(app.phone);
  await tap(/^Contract \(protected\)/);
  await type('Password', 'secret2');
  await tap('Open');
  expect(await screen.findByText('Incorrect password')).toBeOnTheScreen();

  await type('Password', 'secret1');
  await tap('Open');
  const page = await restarted.surface('.page-text span');
  expect(await page.textContent('.page-text')).toBe('Notice period');
});
