import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isCurrent, NO_CONSENT } from '../../ai/consent';
import { formatDate } from '../../i18n/format';
import { LANGUAGES, type LanguageChoice } from '../../i18n/locale';
import { useLocale } from '../../i18n/use-locale';
import type { Folders } from '../../services/folders';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation, type ScreenProps } from '../../shell/routes';
import { CommandSheet } from '../../ui/CommandSheet';
import { Row, Section } from '../../ui/Row';
import { FormScreen } from '../../ui/Screen';
import { SubscriptionSection } from '../subscription';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { features } = useFolio();
  return (
    <FormScreen title={t('settings.title')}>
      <SubscriptionSection />
      <LanguageSection />
      <SaveLocationSection />
      <PrivacySection />
      {features.map(({ SettingsSection }, index) => SettingsSection && <SettingsSection key={index} />)}
      <Section>
        <Row label={t('settings.licences.title')} leadsOn onPress={() => navigation.navigate('Licences')} />
      </Section>
    </FormScreen>
  );
}

function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { ai } = useFolio();
  const navigation = useAppNavigation();
  const acceptedAt = useStore(ai.consent, (consent) => (isCurrent(consent) ? consent.acceptedAt : null));
  const status =
    acceptedAt === null
      ? t('settings.consent.notGiven')
      : t('settings.consent.given', { date: formatDate(new Date(acceptedAt), locale) });

  return (
    <Section title={t('settings.privacy')}>
      <Row label={t('settings.consent.label')} detail={status} />
      {acceptedAt !== null && (
        <Row
          label={t('settings.consent.revoke')}
          isDestructive
          onPress={() => ai.consent.setState(NO_CONSENT)}
        />
      )}
      <Row label={t('settings.leaves.title')} leadsOn onPress={() => navigation.navigate('Privacy')} />
    </Section>
  );
}

function SaveLocationSection(): ReactNode {
  const { t } = useTranslation();
  const { preferences, services, attempt } = useFolio();
  const { folders } = services;
  const folder = useStore(preferences, (state) => state.saveFolder);

  async function pickFolder({ pick }: Folders): Promise<void> {
    const saveFolder = await pick();
    if (saveFolder) preferences.setState({ saveFolder });
  }

  return (
    <Section
      title={t('settings.saving.title')}
      footer={t(folders ? 'settings.saving.folderHint' : 'settings.saving.filesHint')}
    >
      <Row
        label={t('settings.saving.library')}
        isOn={!folder}
        onPress={() => preferences.setState({ saveFolder: null })}
      />
      {folders && (
        <Row
          label={t('settings.saving.folder')}
          detail={folder?.name}
          isOn={folder !== null}
          onPress={() => attempt(() => pickFolder(folders))}
        />
      )}
    </Section>
  );
}

function LanguageSection(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useFolio();
  const chosen = useStore(preferences, (state) => state.language);
  const [isChoosing, setIsChoosing] = useState(false);
  // Each language names itself, so that it can be found from any other.
  const names: Record<LanguageChoice, string> = {
    system: t('settings.language.system'),
    en: 'English',
    de: 'Deutsch',
  };
  return (
    <>
      <Section>
        <Row
          label={t('settings.language.title')}
          value={names[chosen]}
          leadsOn
          onPress={() => setIsChoosing(true)}
        />
      </Section>
      {isChoosing && (
        <CommandSheet
          title={t('settings.language.title')}
          commands={(['system', ...LANGUAGES] as const).map((language) => ({
            label: names[language],
            isOn: language === chosen,
            onPress: () => preferences.setState({ language }),
          }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
