import { createHash, randomUUID } from 'node:crypto';
import { nodeFetch } from '../node-fetch';

export interface Reply {
  status: number;
  body: ReturnType<typeof JSON.parse>;
}

/** One install's side of the relay's HTTP interface, written apart from the app's own client. */
export function newInstall(url: string, headers: Record<string, string> = {}, secret: string = randomUUID()) {
  const installId = createHash('sha256').update(secret).digest('hex');

  async function send(method: string, path: string, body?: object, signal?: AbortSignal): Promise<Reply> {
    const response = await nodeFetch(url + path, {
      method,
      signal,
      headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json', ...headers },
      body: body && JSON.stringify({ installId, ...body }),
    });
    return { status: response.status, body: response.status === 204 ? undefined : await response.json() };
  }

  const entitlement = async () => (await send('GET', `/entitlement?installId=${installId}`)).body;

  return {
    installId,
    send,
    entitlement,
    ask: (feature: string, text: string, params: object = {}, signal?: AbortSignal) =>
      send('POST', `/ai/${feature}`, { consentVersion: 1, text, params }, signal),
    used: async (meter: string): Promise<number> =>
      (await entitlement()).usage.find(({ feature }: { feature: string }) => feature === meter).used,
    checkOut: async (tier: string, period = 'month', more: object = {}) =>
      (await send('POST', '/billing/checkout', { tier, period, ...more })).body,
    /** The same install, talking to another instance or sending other headers. */
    at: (otherUrl: string) => newInstall(otherUrl, headers, secret),
    withHeaders: (otherHeaders: Record<string, string>) => newInstall(url, otherHeaders, secret),
  };
}
export type TestInstall = ReturnType<typeof newInstall>;
