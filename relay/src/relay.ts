import { REFUSALS } from '@folio/contract/relay/http';
import { Hono, type Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import { sql } from 'kysely';
import { aiRoutes } from './ai/routes';
import { billingRoutes } from './billing/routes';
import { packRoutes } from './packs/routes';
import { Refusal } from './refusal';
import type { RelayServices } from './services';

/** Room for the largest chunk with its tables or glossary, in any script. */
const MAX_BODY_BYTES = 128 * 1024;

export function createRelay(services: RelayServices): Hono {
  return new Hono()
    .use(bodyLimit({ maxSize: MAX_BODY_BYTES, onError: refuseLargeBody }))
    .get('/health', async (context) => {
      await sql`select 1`.execute(services.database);
      return context.json({ ok: true });
    })
    .route('/', aiRoutes(services))
    .route('/', billingRoutes(services))
    .route('/', packRoutes(services.settings.packsFolder))
    .notFound((context) => refuse(context, new Refusal('notFound')))
    .onError((error, context) => {
      const refusal = error instanceof Refusal ? error : new Refusal('relayUnavailable');
      if (concernsOperator(refusal))
        services.log.error({ error, route: routePath(context) }, refusal.message);
      return refuse(context, refusal);
    });
}

function concernsOperator({ code }: Refusal): boolean {
  return REFUSALS[code].status >= 500 || code === 'dailyCeiling';
}

/** The rest of the body stays unread, so the connection can't carry another request. */
function refuseLargeBody(context: Context): Response {
  context.header('Connection', 'close');
  return refuse(context, new Refusal('tooLarge'));
}

function refuse(context: Context, { code, message }: Refusal): Response {
  return context.json({ error: code, message }, REFUSALS[code].status);
}
