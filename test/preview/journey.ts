import { browser } from '../browser';
import { openPreview, type Preview } from './preview';

const open: Preview[] = [];

afterEach(() => Promise.all(open.splice(0).map((preview) => preview.close())));

/** A new user's first launch of the preview. It is closed after the test. */
export async function startJourney(options?: Parameters<typeof openPreview>[1]) {
  const preview = await openPreview(await browser(), options);
  open.push(preview);
  return preview;
}
