import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useEntitlement } from '../../billing/use-entitlement';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation } from '../../shell/routes';
import { Row, Section, SwitchRow } from '../../ui/Row';
import { useNotificationPermission } from './use-notification-permission';

/** For Settings: the way to the Subscription screen, and the trial reminder. */
export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const { preferences, services, attempt } = useFolio();
  const navigation = useAppNavigation();
  const { tier, status } = useEntitlement();
  const { permission, ask } = useNotificationPermission();
  const wantsReminder = useStore(preferences, (state) => state.wantsTrialReminder);

  function setReminder(isOn: boolean): void {
    preferences.setState({ wantsTrialReminder: isOn });
    if (isOn) attempt(ask);
  }

  return (
    <Section>
      <Row
        label={t('subscription.title')}
        value={t(`subscription.tiers.${tier}`)}
        leadsOn
        onPress={() => navigation.navigate('Subscription')}
      />
      <SwitchRow
        label={t('subscription.reminder.name')}
        detail={t('subscription.reminder.detail')}
        isOn={wantsReminder}
        onChange={setReminder}
      />
      {status === 'trial' && wantsReminder && permission !== 'allowed' && (
        <Row
          label={t('subscription.reminder.allow')}
          detail={t('subscription.reminder.allowDetail')}
          leadsOn
          onPress={() => attempt(permission === 'denied' ? services.device.openSettings : ask)}
        />
      )}
    </Section>
  );
}
