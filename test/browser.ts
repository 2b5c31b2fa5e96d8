import { launchChromium } from '@folio/dev/node/chromium';

let launched: ReturnType<typeof launchChromium> | undefined;

afterAll(async () => (await launched)?.close());

/** One Chromium for all of a file's tests. */
export const browser = () => (launched ??= launchChromium());
