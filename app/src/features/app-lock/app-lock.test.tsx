import { launch, tap } from '@folio/test/app/launch';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

async function withLockOn() {
  jest.mocked(AppState.addEventListener).mockClear();
  const app = await launch();
  await tap('Settings');
  fireEvent(await screen.findByLabelText('App lock'), 'valueChange', true);
  await waitFor(() =>
    expect(app.phone.services.deviceLock.hideInTaskSwitcher).toHaveBeenLastCalledWith(true),
  );
  app.phone.services.deviceLock.authenticate.mockResolvedValueOnce(false);
  return app;
}

const become = (state: string) =>
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));

test('a locked app shows nothing at launch until its owner has unlocked it', async () => {
  const app = await withLockOn();
  app.quit();

  await launch(app.phone);

  expect(screen.queryByText('No documents yet')).toBeNull();
  await tap('Unlock');
  expect(await screen.findByText('No documents yet')).toBeVisible();
});

test('the app is covered in the task switcher, and opens unasked after a moment away', async () => {
  await withLockOn();

  become('inactive');
  expect(screen.queryByText('App lock')).toBeNull();
  become('background');
  become('active');

  expect(screen.getByText('App lock')).toBeVisible();
});

test('the app locks after more than a minute away', async () => {
  await withLockOn();

  become('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
  become('active');
  clock.mockRestore();

  expect(screen.getByText('Folio is locked')).toBeVisible();
});
