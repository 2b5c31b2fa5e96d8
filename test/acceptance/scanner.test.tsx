import { ID_WATERMARK_LOOK } from '@folio/contract/engine/scan-id';
import { screen } from '@testing-library/react-native';
import { goBack, launch, tap, type } from '../app/launch';
import { testPhone, type TestPhone } from '../app/phone';
import { jpegsByPage, levelledWatermark } from '../engine/pictures';

async function textIn(picture: Uint8Array, { services }: TestPhone) {
  const lines = await services.textRecognizer.recognize(Buffer.from(picture).toString('base64'));
  return lines.flatMap(({ words }) => words.map(({ text }) => text)).join(' ');
}

test('3. with the camera denied, Scan shows the explanation and the settings button', async () => {
  const phone = await testPhone();
  phone.services.camera.askPermission = async () => false;
  await launch(phone);

  await tap('Scan');
  await tap('Open Settings');

  expect(screen.getByText('Folio may not use the camera')).toBeVisible();
  expect(phone.services.device.openSettings).toHaveBeenCalled();
});

test('4. a scan of three pages has three pages, and a search for a printed word finds it', async () => {
  const app = await launch();
  await tap('Scan');
  for (const count of ['1 page', '2 pages', '3 pages']) {
    await tap('Take photo');
    await screen.findByText(count);
  }
  await tap('Review');
  await tap('Save');
  await type('Name', 'Lease');
  await tap('Save PDF');
  await screen.findByLabelText('Find in document');
  goBack();

  await type('Search', 'Kuendigungsfrist');

  expect(await screen.findByText('Kündigungsfrist')).toBeVisible();
  expect(await jpegsByPage(app.bytesOf(await app.document('Lease')))).toHaveLength(3);
});

test('5. an ID copy with the watermark "Sample" is one page with both sides and the watermark', async () => {
  const { folio, phone, bytesOf } = await launch();
  await tap('Create');
  await tap('ID copy');
  await tap('Take photo');
  await screen.findByText(/Turn the card over/);
  await tap('Take photo');
  await type('Watermark (optional)', 'Sample');

  await tap('Save PDF');
  await screen.findByLabelText('Find in document');

  const [[front, back], ...otherPages] = await jpegsByPage(bytesOf(folio.library.documents[0]));
  expect(otherPages).toEqual([]);
  expect(await textIn(front, phone)).toContain('MUSTERAUSWEIS');
  expect(await textIn(back, phone)).toContain('Anschrift');
  expect(await textIn(await levelledWatermark(back, ID_WATERMARK_LOOK.angle), phone)).toContain('Sample');
});
