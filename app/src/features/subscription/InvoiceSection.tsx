import type { Invoice } from '@folio/contract/relay/billing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Row';
import { CopyRow } from './CopyRow';
import { formatBareAmount, formatPrice } from './price';

export function InvoiceSection({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { amountCents, bank } = invoice;
  const title = t(invoice.isRenewal ? 'subscription.invoice.renewal' : 'subscription.invoice.open', {
    tier: t(`subscription.tiers.${invoice.tier}`),
    period: t(`subscription.periods.${invoice.period}`).toLowerCase(),
  });
  return (
    <>
      {invoice.paymentFailed && <Notice kind="warning" message={t('subscription.invoice.failed')} />}
      <Section title={title} footer={t('subscription.invoice.hint')}>
        <CopyRow
          name={t('subscription.invoice.amount')}
          text={formatBareAmount(amountCents, locale)}
          shownAs={formatPrice(amountCents, locale)}
        />
        <CopyRow name={t('subscription.invoice.holder')} text={bank.holder} />
        <CopyRow
          name={t('subscription.invoice.iban')}
          text={bank.iban}
          shownAs={bank.iban.replace(/.{4}(?=.)/g, '$& ')}
        />
        <CopyRow name={t('subscription.invoice.bic')} text={bank.bic} />
        <CopyRow name={t('subscription.invoice.reference')} text={invoice.reference} />
      </Section>
    </>
  );
}
