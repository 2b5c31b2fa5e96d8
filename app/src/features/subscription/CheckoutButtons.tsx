import { emailSchema, type Product } from '@folio/contract/relay/billing';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { describeError } from '../../i18n/describe-error';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import { Button } from '../../ui/Button';
import { PromptSheet } from '../../ui/PromptSheet';
import { ActionNote } from '../../ui/Screen';
import { formatPrice } from './price';
import { useNotificationPermission } from './use-notification-permission';

interface CheckoutProps {
  product: Product;
  onDone: () => void;
}

export function TrialButton({ product, onDone }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const { subscription, preferences, showError } = useFolio();
  const notifications = useNotificationPermission();
  const trial = useMutation({
    async mutationFn() {
      // After a lost reply the trial may be running already, and a second checkout would be an order.
      const { trialOffers } = await subscription.refresh();
      if (trialOffers.includes(product.tier)) await subscription.checkOut(product);
      onDone();
      if (preferences.getState().wantsTrialReminder) await notifications.ask();
    },
    onError: showError,
  });

  return (
    <>
      <ActionNote>{t('subscription.plans.trialTerms')}</ActionNote>
      <Button
        label={t('subscription.plans.startTrial')}
        isBusy={trial.isPending}
        onPress={() => trial.mutate()}
      />
    </>
  );
}

export function OrderButton({ product, onDone }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const { locale, language } = useLocale();
  const { subscription } = useFolio();
  const [isOrdering, setIsOrdering] = useState(false);
  const tier = t(`subscription.tiers.${product.tier}`);
  const price = t(`subscription.pricePer.${product.period}`, {
    price: formatPrice(product.priceCents, locale),
  });

  async function order(typed: string): Promise<string | undefined> {
    const email = typed.trim() || undefined;
    if (email && !v.is(emailSchema, email)) return t('subscription.order.badEmail');
    try {
      await subscription.checkOut(product, { email, language });
      setIsOrdering(false);
      onDone();
      return undefined;
    } catch (error) {
      return describeError(t, error).message;
    }
  }

  return (
    <>
      <Button label={t('subscription.plans.continue', { tier })} onPress={() => setIsOrdering(true)} />
      {isOrdering && (
        <PromptSheet
          title={`${tier}: ${price}`}
          message={t('subscription.order.terms')}
          field={{
            label: t('subscription.order.email'),
            inputMode: 'email',
            autoComplete: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
            autoFocus: false,
          }}
          submitLabel={t('subscription.order.submit')}
          onSubmit={order}
          onClose={() => setIsOrdering(false)}
        />
      )}
    </>
  );
}
