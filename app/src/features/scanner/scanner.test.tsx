import { photoJpeg } from '@folio/test/fixtures/photos';
import { filesIn } from '@folio/test/app/disk';
import { goBack, launch, tap } from '@folio/test/app/launch';
import { testPhone } from '@folio/test/app/phone';
import { scene } from '@folio/test/fixtures/scenes';
import { screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

test('allowing the camera in Settings takes effect on coming back', async () => {
  const phone = await testPhone();
  phone.services.camera.askPermission = async () => false;
  await launch(phone);
  await tap('Scan');
  await tap('Open Settings');

  for (const [, onChange] of jest.mocked(AppState.addEventListener).mock.calls) onChange('active');

  expect(await screen.findByText('Hold the phone over page 1')).toBeVisible();
});

test('a blurred page from the photos gets a warning', async () => {
  const { phone } = await launch();
  phone.willPick({ 'IMG_1.jpg': photoJpeg({ ...scene('a page among clutter', 1), blurPx: 1.5 }) });
  await tap('Scan');

  await tap('Photos');
  await tap('Review');

  expect(await screen.findByText(/This page looks blurred/)).toBeVisible();
});

test('if recognition fails, the scan is still saved, and the user is told', async () => {
  const phone = await testPhone();
  phone.services.textRecognizer.recognize = () => Promise.reject(new Error('No model'));
  const { folio } = await launch(phone);
  for (const control of ['Scan', 'Take photo', 'Review', 'Save']) await tap(control);

  await tap('Save PDF');

  expect(await screen.findByText(/The text of 1 page could not be recognised/)).toBeVisible();
  expect(folio.library.documents).toMatchObject([
    { name: expect.stringMatching(/^Scan \d{4}-/), pageCount: 1 },
  ]);
});

test('leaving an ID copy deletes its photos', async () => {
  const { phone } = await launch();
  for (const control of ['Create', 'ID copy', 'Take photo', 'Skip']) await tap(control);
  expect(filesIn(phone.root)).not.toEqual([]);

  goBack();
  await tap('Discard');

  await waitFor(() => expect(filesIn(phone.root)).toEqual([]));
});
