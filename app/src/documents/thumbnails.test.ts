import { emptyDisk } from '@folio/test/app/disk';
import { BackgroundWork } from '../jobs/background';
import type { Folio } from '../shell/folio';
import { thumbnailUri } from './thumbnails';

test('a row that appears while its thumbnail is being drawn gets it too', async () => {
  const { storage, add } = await emptyDisk().launch();
  const document = await add('Offer');
  const folio = { storage, background: new BackgroundWork(), jobPage: { call: draw } } as unknown as Folio;
  const ask = () => thumbnailUri(folio, document, new AbortController().signal);
  let askedMeanwhile;
  async function draw(_engine, _method, { out }) {
    askedMeanwhile = ask();
    await storage.files.writeText(`${out.path}/drawn.jpg`, 'picture');
    return `${out.path}/drawn.jpg`;
  }

  await ask();

  expect(await askedMeanwhile).toContain('thumbnail.jpg');
});
