import { relayBilling } from '@folio/app/src/billing/provider';
import { listedNotifications } from '@folio/dev/stand-ins/notifications';
import { fetchedRanges } from '@folio/dev/stand-ins/translation';
import { createHash } from 'node:crypto';
import { nodeFetch } from '../node-fetch';
import { memoryKeyValues } from './key-values';

export { fakeBilling } from '@folio/dev/stand-ins/fake-billing';

export interface RelayOptions {
  /** From `devRelayForTests()`. Without it the phone has no relay, and sends nothing. */
  relayUrl?: string;
  allowsNotifications?: boolean;
}

/** The production BillingProvider, on a network whose `fetch` and `isOnline` a test can watch and steer. */
export function relayServices({ relayUrl, allowsNotifications = true }: RelayOptions) {
  const keychain = memoryKeyValues();
  return {
    billing: relayBilling,
    downloadRange: jest.fn(
      fetchedRanges(nodeFetch, async (body) => Buffer.from(await body.arrayBuffer()).toString('base64')),
    ),
    network: { relayUrl, fetch: jest.fn(nodeFetch), isOnline: jest.fn(async () => true) },
    notifications: listedNotifications(() => allowsNotifications),
    secrets: {
      read: keychain.getItem,
      write: keychain.setItem,
      sha256: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
  };
}
