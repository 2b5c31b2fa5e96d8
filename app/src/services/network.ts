export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface Network {
  /** With no slash at its end. Nothing if this build has no relay. */
  relayUrl: string | undefined;
  /** Rejects if no reply arrives. */
  fetch: (url: string, request: HttpRequest) => Promise<{ ok: boolean; text: () => Promise<string> }>;
  /** Asks the system, and sends nothing to find out. */
  isOnline: () => Promise<boolean>;
}

/** A release build talks to its relay over TLS or not at all. */
export function secureRelayUrl(configured: string | undefined): string | undefined {
  return configured?.startsWith('https://') ? configured.replace(/\/+$/, '') : undefined;
}
