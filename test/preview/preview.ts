// The exported preview in Chromium, at phone size and with touch.
import { PHONE_SCREEN } from '@folio/dev/node/chromium';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { PREVIEW_FOLDER } from './export';

export type Preview = Awaited<ReturnType<typeof openPreview>>;

const CONTROLS = ['button', 'radio', 'checkbox', 'switch', 'link', 'tab'] as const;

/** `search` is the query string of the preview's address. */
export async function openPreview(
  browser: Browser,
  { search = '', ...options }: BrowserContextOptions & { search?: string } = {},
) {
  const server = serve({
    fetch: new Hono().use(serveStatic({ root: PREVIEW_FOLDER })).fetch,
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(server, 'listening');
  const page = await browser.newPage({ ...PHONE_SCREEN, locale: 'en-US', ...options });
  page.setDefaultTimeout(90_000);
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/${search}`);

  /** The topmost control that has this name, or that holds this text. */
  function control(name: string | RegExp) {
    const has = page.getByText(name, { exact: true });
    const candidates = CONTROLS.flatMap((role) => [
      page.getByRole(role, { name, exact: true }),
      page.getByRole(role).filter({ has }),
    ]);
    return candidates
      .reduce((all, next) => all.or(next))
      .filter({ visible: true })
      .last();
  }

  const tap = (name: string | RegExp) => control(name).tap();

  return {
    page,
    control,
    tap,
    /** The inside of the topmost document surface. */
    surface: () =>
      page.locator(':not([aria-hidden=true]) > iframe').filter({ visible: true }).last().contentFrame(),
    /** Taps a control that opens a picker, and picks these files. */
    async pick(name: string | RegExp, files: Record<string, Uint8Array | string>) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(name)]);
      await chooser.setFiles(
        Object.entries(files).map(([name, content]) => ({
          name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(content),
        })),
      );
    },
    /** Taps a control that shares a file, and gives what the other app would get. */
    async share(name: string | RegExp) {
      const [download] = await Promise.all([page.waitForEvent('download'), tap(name)]);
      return {
        name: download.suggestedFilename(),
        bytes: new Uint8Array(await readFile(await download.path())),
      };
    },
    async close() {
      await page.close();
      server.close();
    },
  };
}
