import path from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { readCatalogue } from './folder';

export function packRoutes(folder: string): Hono {
  return new Hono()
    .get('/packs', async (context) =>
      context.json(await readCatalogue(folder), 200, { 'Cache-Control': 'no-cache' }),
    )
    .get('/packs/files/:name{[0-9a-f]+\\.gz}', (context, next) =>
      serveStatic({ path: path.resolve(folder, 'files', context.req.param('name')) })(context, next),
    );
}
