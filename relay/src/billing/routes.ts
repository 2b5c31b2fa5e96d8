import {
  checkoutRequestSchema,
  installRequestSchema,
  restoreRequestSchema,
} from '@folio/contract/relay/billing';
import { Hono, type Context } from 'hono';
import { authenticate, type Caller } from '../caller';
import { parseBody, parseInput } from '../refusal';
import type { RelayServices } from '../services';
import { cancelSubscription, checkOut } from './checkout';
import { entitlementOf } from './entitlement';
import { PRODUCTS } from './products';
import { restoreSubscription } from './restore';

export function billingRoutes(services: RelayServices): Hono {
  async function replyWithEntitlement(context: Context, caller: Caller): Promise<Response> {
    return context.json(await entitlementOf(services, caller), 200, { 'Cache-Control': 'no-store' });
  }

  return new Hono()
    .get('/billing/products', (context) => context.json(PRODUCTS))
    .get('/entitlement', (context) => {
      const { installId } = parseInput(installRequestSchema, context.req.query());
      return replyWithEntitlement(context, authenticate(context, installId, services.settings));
    })
    .post('/billing/checkout', async (context) => {
      const request = await parseBody(checkoutRequestSchema, context);
      const caller = authenticate(context, request.installId, services.settings);
      await checkOut(services, caller, request);
      return replyWithEntitlement(context, caller);
    })
    .post('/billing/cancel', async (context) => {
      const { installId } = await parseBody(installRequestSchema, context);
      const caller = authenticate(context, installId, services.settings);
      await cancelSubscription(services, installId);
      return replyWithEntitlement(context, caller);
    })
    .post('/billing/restore', async (context) => {
      const { installId, recoveryCode } = await parseBody(restoreRequestSchema, context);
      const caller = authenticate(context, installId, services.settings);
      if (recoveryCode !== undefined) await restoreSubscription(services, installId, recoveryCode);
      return replyWithEntitlement(context, caller);
    });
}
