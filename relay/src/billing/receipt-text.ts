import type { ReceiptLanguage } from '@folio/contract/relay/billing';
import type { PaidTier } from '@folio/contract/relay/tiers';
import type { Mail } from '../mail/mailer';
import type { InvoiceRecord } from './invoices';

const OPERATOR_TIME_ZONE = 'Europe/Berlin';
const TIER_NAMES: Record<PaidTier, string> = { basic: 'Basic', plus: 'Plus', premium: 'Premium' };

const WORDS = {
  en: {
    subject: 'Your Folio receipt',
    thanks: 'Thank you. We have received your payment.',
    reference: 'Reference',
    product: 'Product',
    amount: 'Amount',
    date: 'Received on',
    month: 'one month',
    year: 'one year',
  },
  de: {
    subject: 'Ihre Quittung von Folio',
    thanks: 'Vielen Dank. Wir haben Ihre Zahlung erhalten.',
    reference: 'Verwendungszweck',
    product: 'Leistung',
    amount: 'Betrag',
    date: 'Eingegangen am',
    month: 'ein Monat',
    year: 'ein Jahr',
  },
};

export function receiptText(
  invoice: InvoiceRecord,
  language: ReceiptLanguage,
  footer: string,
): Omit<Mail, 'to'> {
  const words = WORDS[language];
  const euros = new Intl.NumberFormat(language, { style: 'currency', currency: 'EUR' });
  const dates = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone: OPERATOR_TIME_ZONE });
  const facts = [
    `${words.reference}: ${invoice.reference}`,
    `${words.product}: Folio ${TIER_NAMES[invoice.tier]}, ${words[invoice.period]}`,
    `${words.amount}: ${euros.format(invoice.amountCents / 100)}`,
    `${words.date}: ${dates.format(invoice.paidAt ?? invoice.issuedAt)}`,
  ];
  return {
    subject: `${words.subject} (${invoice.reference})`,
    text: [words.thanks, facts.join('\n'), footer].join('\n\n'),
  };
}
