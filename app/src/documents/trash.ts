import type { Document } from './document';

export const DAYS_IN_TRASH = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** How long a Document has left in Recently deleted. One that is not there has for ever. */
export function daysUntilGone({ deletedAt }: Pick<Document, 'deletedAt'>, now: Date): number {
  if (!deletedAt) return Infinity;
  return Math.ceil(DAYS_IN_TRASH - (now.getTime() - Date.parse(deletedAt)) / DAY_MS);
}
