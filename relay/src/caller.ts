import { createHash } from 'node:crypto';
import { TIME_ZONE_HEADER } from '@folio/contract/relay/http';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import { Refusal } from './refusal';
import type { RelaySettings } from './services';

/** A household is commonly given a /56 of IPv6 addresses, so these count as one. */
const IPV6_HOUSEHOLD_BYTES = 7;

export interface Caller {
  installId: string;
  secret: string;
  timeZone: string | undefined;
  address: string;
}

/** An install id is the SHA-256 of a secret, and only the holder of that secret may speak for it. */
export function authenticate(
  context: Context,
  claimedId: string | undefined,
  { proxyHops }: RelaySettings,
): Caller {
  const secret = /^Bearer +(.+)$/i.exec(context.req.header('Authorization') ?? '')?.[1];
  if (secret === undefined) throw new Refusal('wrongSecret');
  const installId = createHash('sha256').update(secret).digest('hex');
  if (claimedId !== undefined && claimedId !== installId) throw new Refusal('wrongSecret');

  const address = householdOf(addressOf(context, proxyHops));
  return { installId, secret, address, timeZone: context.req.header(TIME_ZONE_HEADER) };
}

/** Counts from the right, because a caller can write anything to the left of what our proxies add. */
function addressOf(context: Context, proxyHops: number): string {
  const forwarded = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const peer = getConnInfo(context).remote.address ?? '';
  return [...forwarded, peer].at(-1 - proxyHops)?.trim() ?? peer;
}

function householdOf(text: string): string {
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  return Buffer.from(address.toByteArray().slice(0, IPV6_HOUSEHOLD_BYTES)).toString('hex');
}
