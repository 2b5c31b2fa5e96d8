export function formatPrice(cents: number, locale: string): string {
  return (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
}

/** As a banking app's amount field takes it. */
export function formatBareAmount(cents: number, locale: string): string {
  return (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping: false });
}
