import { checkoutRequestSchema, installRequestSchema } from '@folio/contract/relay/billing';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';
import * as v from 'valibot';
import { entitlementOf } from '../../relay/src/billing/entitlement';
import { invoicesCommand } from '../../relay/src/billing/invoices-command';
import { newSubscription, type Subscription } from '../../relay/src/billing/subscription';
import {
  changeBilling,
  findSubscription,
  saveSubscription,
} from '../../relay/src/billing/subscription-store';
import { after, withPaidPeriod, withTrial } from '../../relay/src/billing/terms';
import { authenticate } from '../../relay/src/caller';
import { lockInstall } from '../../relay/src/quota/installs';
import { parseBody } from '../../relay/src/refusal';
import { createRelay } from '../../relay/src/relay';
import type { RelayServices } from '../../relay/src/services';

const grantSchema = v.object({ ...checkoutRequestSchema.entries, trial: v.optional(v.boolean(), false) });

/** The real relay, with the fake BillingProvider's routes beside it and CORS for the browser preview. */
export function createDevRelay(services: RelayServices): Hono {
  async function overwrite(
    context: Context,
    installId: string,
    changes: Partial<Subscription>,
  ): Promise<Response> {
    const caller = authenticate(context, installId, services.settings);
    await changeBilling(services.database, async (transaction) => {
      await lockInstall(transaction, installId);
      const subscription =
        (await findSubscription(transaction, 'installId', installId)) ?? newSubscription(installId);
      await saveSubscription(transaction, { ...subscription, cancelled: false, plan: null, ...changes });
    });
    return context.json(await entitlementOf(services, caller));
  }

  const relay = createRelay(services)
    .post('/dev/grant', async (context) => {
      const { installId, tier, period, trial } = await parseBody(grantSchema, context);
      const plan = { tier, period };
      if (trial) return overwrite(context, installId, { terms: withTrial([], plan, services.now()) });
      return overwrite(context, installId, { plan, terms: withPaidPeriod([], plan, services.now()) });
    })
    .post('/dev/expire', async (context) => {
      const { installId } = await parseBody(installRequestSchema, context);
      const lastYear = after(services.now(), { years: -1 });
      return overwrite(context, installId, {
        terms: withPaidPeriod([], { tier: 'basic', period: 'month' }, lastYear),
      });
    })
    .post('/dev/pay', async (context) => {
      const { installId } = await parseBody(installRequestSchema, context);
      const caller = authenticate(context, installId, services.settings);
      const { invoice } = await entitlementOf(services, caller);
      if (invoice) await invoicesCommand(services, ['paid', invoice.reference]);
      return context.json(await entitlementOf(services, caller));
    });

  return new Hono()
    .use(cors({ origin: '*', exposeHeaders: ['Content-Range'] }))
    .all('*', (context) => relay.fetch(context.req.raw, context.env));
}
