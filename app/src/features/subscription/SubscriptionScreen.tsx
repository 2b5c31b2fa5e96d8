import type { Entitlement } from '@folio/contract/relay/billing';
import { CHARS_PER_PAGE } from '@folio/contract/relay/cost';
import { METERS, TRIAL_DAYS } from '@folio/contract/relay/tiers';
import Gift from 'lucide-react-native/icons/gift';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usesLeft } from '../../billing/entitlement';
import { useEntitlement } from '../../billing/use-entitlement';
import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation, type ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Row, Section } from '../../ui/Row';
import { FormScreen } from '../../ui/Screen';
import { InvoiceSection } from './InvoiceSection';
import { ManageSections } from './ManageSections';
import { MeterRow } from './MeterRow';

export function SubscriptionScreen({ route, navigation }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { subscription, attempt } = useFolio();
  const entitlement = useEntitlement();
  const wanted = route.params;
  useEffect(() => attempt(() => subscription.refresh()), [subscription, attempt]);

  return (
    <FormScreen
      title={t('subscription.title')}
      action={<Button label={t('subscription.plans.choose')} onPress={() => navigation.navigate('Plans')} />}
    >
      {wanted && usesLeft(entitlement, wanted.meter) < wanted.cost && (
        <Notice
          kind="warning"
          title={t('subscription.shortfall.title')}
          message={t('subscription.shortfall.message', {
            meter: t(`subscription.meters.${wanted.meter}`),
            cost: wanted.cost.toLocaleString(locale),
            left: usesLeft(entitlement, wanted.meter).toLocaleString(locale),
          })}
        />
      )}
      <PlanSection entitlement={entitlement} />
      {entitlement.invoice && <InvoiceSection invoice={entitlement.invoice} />}
      <MetersSection entitlement={entitlement} />
      <ManageSections entitlement={entitlement} />
    </FormScreen>
  );
}

function PlanSection({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const navigation = useAppNavigation();
  const { tier, status, endsAt, nextTier, cancelled } = entitlement;
  const [trialOffer] = entitlement.trialOffers;
  const sentences = [
    t(`subscription.status.${status}`, { date: endsAt && formatDate(new Date(endsAt), locale) }),
    nextTier !== 'free' && t('subscription.status.next', { tier: t(`subscription.tiers.${nextTier}`) }),
    cancelled && tier !== 'free' && t('subscription.status.cancelled'),
  ];
  return (
    <Section title={t('subscription.yourPlan')}>
      <Row label={t(`subscription.tiers.${tier}`)} detail={sentences.filter(Boolean).join(' ')} />
      {tier === 'free' && trialOffer && (
        <Row
          icon={Gift}
          label={t('subscription.plans.tryFree', {
            tier: t(`subscription.tiers.${trialOffer}`),
            days: TRIAL_DAYS,
          })}
          leadsOn
          onPress={() => navigation.navigate('Plans', { tier: trialOffer })}
        />
      )}
    </Section>
  );
}

function MetersSection({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const counters = METERS.flatMap((meter) => entitlement.usage.filter(({ feature }) => feature === meter));
  const footer = t('subscription.resets', {
    date: formatDate(new Date(entitlement.resetsAt), locale),
    characters: CHARS_PER_PAGE.toLocaleString(locale),
  });
  return (
    <Section title={t('subscription.thisMonth')} footer={footer}>
      {counters.map(({ feature, limit }) => (
        <MeterRow
          key={feature}
          label={t(`subscription.meters.${feature}`)}
          left={usesLeft(entitlement, feature)}
          limit={limit}
        />
      ))}
    </Section>
  );
}
