import { isFolioError } from '@folio/contract/errors';
import type { Usage } from '@folio/contract/relay/ai-results';
import type { Entitlement } from '@folio/contract/relay/billing';
import type { Meter, Plan } from '@folio/contract/relay/tiers';
import type { RelayClient } from '../relay/client';
import type { KeyValueStore } from '../services/key-values';
import { createQueue } from '../storage/queue';
import { storedState, type StoredState } from '../storage/stored-state';
import { entitlementAt, type CachedEntitlement } from './entitlement';
import type { BillingProvider, ReceiptWishes } from './provider';

/** This install's dealings with the BillingProvider. Each answer replaces the cached entitlement. */
export class Subscription {
  readonly cache: StoredState<CachedEntitlement>;
  /** So that a slow answer never replaces a newer one. */
  private readonly inTurn = createQueue();

  constructor(
    readonly provider: BillingProvider,
    private readonly relay: Pick<RelayClient, 'installId'>,
    keyValues: KeyValueStore,
  ) {
    this.cache = storedState<CachedEntitlement>(keyValues, 'entitlement', {
      entitlement: null,
      fetchedAtMs: 0,
    });
  }

  async entitlement(): Promise<Entitlement> {
    await this.cache.loaded;
    return entitlementAt(this.cache.getState(), new Date());
  }

  /** Asks the provider, and gives the cached entitlement when it can't be asked. */
  async refresh(): Promise<Entitlement> {
    try {
      return await this.update((installId) => this.provider.getEntitlement(installId));
    } catch (error) {
      if (!isFolioError(error)) throw error;
      return this.entitlement();
    }
  }

  checkOut({ tier, period }: Plan, receipts?: ReceiptWishes): Promise<Entitlement> {
    return this.update((installId) => this.provider.startCheckout(installId, tier, period, receipts));
  }

  cancel(): Promise<Entitlement> {
    return this.update((installId) => this.provider.cancel(installId));
  }

  restore(recoveryCode?: string): Promise<Entitlement> {
    return this.update((installId) => this.provider.restore(installId, recoveryCode));
  }

  /** Takes the count that came with an AI result. The app never counts for itself. */
  async noteUsage(meter: Meter, counted: Usage): Promise<void> {
    const entitlement = await this.entitlement();
    const usage = entitlement.usage.map((counter) =>
      counter.feature === meter ? { ...counter, ...counted } : counter,
    );
    this.cache.setState({ entitlement: { ...entitlement, usage } });
  }

  private update(ask: (installId: string) => Promise<Entitlement>): Promise<Entitlement> {
    return this.inTurn(async () => {
      await this.cache.loaded;
      const entitlement = await ask(await this.relay.installId());
      this.cache.setState({ entitlement, fetchedAtMs: Date.now() });
      return entitlement;
    });
  }
}
