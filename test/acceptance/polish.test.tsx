import { screen, waitFor } from '@testing-library/react-native';
import { launch, tap } from '../app/launch';

test('7. the first use of Polish asks for consent, and after Not now no request is made', async () => {
  const { phone, folio, importFiles } = await launch();
  await importFiles({ 'Letter.txt': 'We write in order to thank you.' });
  for (const step of ['AI', /^Polish wording/, /^We write/]) await tap(step);
  // The one request so far is the launch's own, for the entitlement.
  phone.services.network.fetch.mockClear();

  await tap('Polish 1 paragraph');
  expect(await screen.findByText('Before you use AI')).toBeOnTheScreen();
  await tap('Not now');

  await waitFor(() => expect(screen.queryByText('Before you use AI')).not.toBeOnTheScreen());
  expect(phone.services.network.fetch).not.toHaveBeenCalled();
  expect(folio.jobs.state.getState().jobs.filter(({ kind }) => kind === 'polish')).toEqual([]);
});
