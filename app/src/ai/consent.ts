import { CONSENT_VERSION } from '@folio/contract/relay/ai-requests';

export interface Consent {
  aiAccepted: boolean;
  acceptedAt: string | null;
  version: number;
}

export const NO_CONSENT: Consent = { aiAccepted: false, acceptedAt: null, version: CONSENT_VERSION };

export function consentGivenAt(time: Date): Consent {
  return { aiAccepted: true, acceptedAt: time.toISOString(), version: CONSENT_VERSION };
}

export function isCurrent({ aiAccepted, version }: Consent): boolean {
  return aiAccepted && version === CONSENT_VERSION;
}
