import type { Product } from '@folio/contract/relay/billing';
import { allowsSlideLogo, METERS, MONTHLY_LIMITS, PERIODS, type PaidTier } from '@folio/contract/relay/tiers';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../billing/use-entitlement';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Segments } from '../../ui/Choices';
import { Row, Section } from '../../ui/Row';
import { FormScreen, Screen } from '../../ui/Screen';
import { Busy, Failed } from '../../ui/States';
import { Tappable } from '../../ui/Tappable';
import { Tick } from '../../ui/Tick';
import { OrderButton, TrialButton } from './CheckoutButtons';
import { formatPrice } from './price';

export function PlansScreen({ route, navigation }: ScreenProps<'Plans'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { subscription } = useFolio();
  const entitlement = useEntitlement();
  const products = useQuery({ queryKey: ['products'], queryFn: subscription.provider.getProducts });
  const [tier, setTier] = useState(
    route.params?.tier ?? (entitlement.tier === 'free' ? 'plus' : entitlement.tier),
  );
  const [period, setPeriod] = useState(entitlement.period ?? 'month');

  const offered = products.data?.filter((product) => product.period === period) ?? [];
  const chosen = offered.find((product) => product.tier === tier);
  const hasTrial = (product: Product): boolean => entitlement.trialOffers.includes(product.tier);

  if (!chosen) {
    return (
      <Screen title={t('subscription.plans.title')}>
        {products.isError ? (
          <Failed error={products.error} onRetry={() => void products.refetch()} />
        ) : (
          <Busy label={t('subscription.plans.loading')} />
        )}
      </Screen>
    );
  }

  const CheckoutButton = hasTrial(chosen) ? TrialButton : OrderButton;
  return (
    <FormScreen
      title={t('subscription.plans.title')}
      action={
        <CheckoutButton product={chosen} onDone={() => navigation.isFocused() && navigation.goBack()} />
      }
    >
      <Segments
        label={t('subscription.plans.period')}
        options={PERIODS.map((value) => ({ value, label: t(`subscription.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <Section>
        {offered.map((product) => (
          <Tappable
            key={product.tier}
            role="radio"
            aria-checked={product === chosen}
            feedback="fill"
            onPress={() => setTier(product.tier)}
          >
            <Row
              leading={<Tick isOn={product === chosen} />}
              label={t(`subscription.tiers.${product.tier}`)}
              detail={
                hasTrial(product) ? t('subscription.plans.trial', { days: product.trialDays }) : undefined
              }
              value={formatPrice(product.priceCents, locale)}
            />
          </Tappable>
        ))}
      </Section>
      <LimitsSection tier={tier} />
    </FormScreen>
  );
}

function LimitsSection({ tier }: { tier: PaidTier }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  return (
    <Section
      title={t('subscription.plans.includes', { tier: t(`subscription.tiers.${tier}`) })}
      footer={t('subscription.status.none')}
    >
      {METERS.map((meter) => (
        <Row
          key={meter}
          label={t(`subscription.meters.${meter}`)}
          value={MONTHLY_LIMITS[meter][tier].toLocaleString(locale)}
        />
      ))}
      <Row
        label={t('subscription.plans.logo')}
        value={t(allowsSlideLogo(tier) ? 'subscription.plans.yes' : 'subscription.plans.no')}
      />
    </Section>
  );
}
