import { MEGABYTE } from '@folio/contract/formats';

/** "1.2 MB" or "340 kB", counted in thousands as the phones' own file managers do. */
export function formatSize(bytes: number, locale: string): string {
  const kilobytes = Math.ceil(bytes / 1000);
  if (kilobytes < 1000) return `${kilobytes}\u00a0kB`;
  return `${(bytes / MEGABYTE).toLocaleString(locale, { maximumFractionDigits: 1 })}\u00a0MB`;
}

export function formatDate(date: Date, locale: string): string {
  return date.toLocaleDateString(locale, { day: 'numeric', month: 'short', year: 'numeric' });
}

/** The time for today, and the date for any other day. */
export function formatDay(date: Date, locale: string): string {
  const isToday = date.toDateString() === new Date().toDateString();
  return isToday
    ? date.toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })
    : formatDate(date, locale);
}
