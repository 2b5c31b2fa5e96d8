import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFolio } from '../../shell/folio-context';
import { Section, SwitchRow } from '../../ui/Row';

export function AppLockSection(): ReactNode {
  const { t } = useTranslation();
  const { preferences, services, attempt, inform } = useFolio();
  const { deviceLock } = services;
  const isOn = useStore(preferences, (state) => state.hasAppLock);

  async function turn(hasAppLock: boolean): Promise<void> {
    if (await deviceLock.isSetUp()) {
      if (await deviceLock.authenticate(t('appLock.reason'))) preferences.setState({ hasAppLock });
    } else if (hasAppLock) {
      await inform({
        title: t('appLock.setting'),
        message: t('appLock.needsScreenLock'),
      });
    } else {
      preferences.setState({ hasAppLock });
    }
  }

  return (
    <Section footer={t('appLock.explanation')}>
      <SwitchRow label={t('appLock.setting')} isOn={isOn} onChange={(value) => attempt(() => turn(value))} />
    </Section>
  );
}
