import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { AiGate } from '../../ai/AiGate';
import { trialReminderTime } from '../../billing/entitlement';
import { useEntitlement } from '../../billing/use-entitlement';
import { useFolio } from '../../shell/folio-context';
import { createQueue } from '../../storage/queue';
import { useNotificationPermission } from './use-notification-permission';

const REMINDER_ID = 'trial-reminder';

/** So that a removal never overtakes the scheduling before it. */
const inTurn = createQueue();

export function SubscriptionResident(): ReactNode {
  useRefreshOnLaunchAndReturn();
  useTrialReminder();
  return <AiGate />;
}

/** Whoever comes back from the bank's app or the system's settings finds the change made. */
function useRefreshOnLaunchAndReturn(): void {
  const { subscription, attempt } = useFolio();
  const { reread } = useNotificationPermission();
  useEffect(() => {
    attempt(() => subscription.refresh());
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') attempt(() => Promise.all([subscription.refresh(), reread()]));
    });
    return () => listener.remove();
  }, [subscription, attempt, reread]);
}

function useTrialReminder(): void {
  const { t } = useTranslation();
  const { services, preferences, attempt } = useFolio();
  const entitlement = useEntitlement();
  const { permission } = useNotificationPermission();
  const isWanted = useStore(preferences, (state) => state.wantsTrialReminder) && permission === 'allowed';
  const timeMs = isWanted ? trialReminderTime(entitlement, new Date())?.getTime() : undefined;
  const tier = t(`subscription.tiers.${entitlement.tier}`);

  useEffect(() => {
    function setReminder(): Promise<void> {
      if (timeMs === undefined) return services.notifications.cancel(REMINDER_ID);
      return services.notifications.schedule({
        id: REMINDER_ID,
        at: new Date(timeMs),
        title: t('subscription.reminder.title', { tier }),
        body: t('subscription.reminder.body', { tier }),
        category: t('subscription.reminder.name'),
      });
    }
    attempt(() => inTurn(setReminder));
  }, [timeMs, tier, t, services, attempt]);
}
