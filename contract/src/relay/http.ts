import * as v from 'valibot';

/** Carries the device's IANA time zone, in which its month turns. */
export const TIME_ZONE_HEADER = 'X-Time-Zone';

/** Every way in which the relay says no, with its HTTP status. */
export const REFUSALS = {
  badRequest: { status: 400, message: 'The request is not valid' },
  wrongSecret: { status: 401, message: 'The secret does not belong to this install id' },
  overQuota: { status: 402, message: "This month's quota is used up" },
  needsConsent: { status: 403, message: 'AI needs consent in its current version' },
  notFound: { status: 404, message: 'There is nothing at this address' },
  unknownRecoveryCode: { status: 404, message: 'No subscription has this recovery code' },
  jobClosed: { status: 409, message: 'This job takes no more requests' },
  tooLarge: { status: 413, message: 'The request is too large' },
  dailyCeiling: { status: 429, message: "Today's ceiling is reached, try again tomorrow" },
  aiDeclined: { status: 502, message: 'AI declined to work on this text' },
  aiFailed: { status: 502, message: 'AI gave no usable answer, try again' },
  aiBusy: { status: 503, message: 'AI is busy, try again' },
  relayUnavailable: { status: 503, message: 'The service is unavailable, try again' },
  aiTimedOut: { status: 504, message: 'AI took too long, try again' },
} as const;
export type RefusalCode = keyof typeof REFUSALS;

/** The body of every reply that is not a success. */
export const refusalSchema = v.object({
  error: v.picklist(Object.keys(REFUSALS) as RefusalCode[]),
  message: v.string(),
});
