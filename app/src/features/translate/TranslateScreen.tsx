import { SOURCE_LANGUAGES, TARGET_LANGUAGES } from '@folio/contract/text/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usesLeft } from '../../billing/entitlement';
import { useEntitlement } from '../../billing/use-entitlement';
import { DocumentCard } from '../../documents/DocumentCard';
import { useDocument } from '../../documents/use-documents';
import { describeError } from '../../i18n/describe-error';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Segments } from '../../ui/Choices';
import { Notice } from '../../ui/Notice';
import { Section, SwitchRow } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { AiForm, UnsavedAiTranslation } from './AiForm';
import { DeviceForm } from './DeviceForm';
import { LanguageRow } from './LanguageRow';
import { languageName, usualTarget } from './languages';
import { useReading } from './use-reading';

export function TranslateScreen({ route }: ScreenProps<'Translate'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { services, preferences } = useFolio();
  const document = useDocument(route.params.documentId);
  const [chosenSource, chooseSource] = useState<string>();
  const [chosenTarget, setChosenTarget] = useState<string>();
  const [usesAi, setUsesAi] = useState(false);
  const [sideBySide, setSideBySide] = useState(false);

  const detection = useReading(document, 'detectLanguage');
  const detected = detection.data ?? undefined;
  const source = chosenSource ?? detected;
  const lastTarget = preferences.getState().lastTarget ?? locale;
  const target = chosenTarget ?? usualTarget([locale, lastTarget, ...services.device.locales()], source);
  const undetected = t(detection.isPending ? 'translate.detecting' : 'translate.choose');
  const automatic = detected ? t('translate.detected', { language: languageName(t, detected) }) : undetected;

  function chooseTarget(language: string | undefined): void {
    setChosenTarget(language);
    preferences.setState({ lastTarget: language ?? null });
  }

  const Form = usesAi ? AiForm : DeviceForm;
  return (
    <Form
      document={document}
      languages={source && source !== target ? { source, target } : undefined}
      sideBySide={sideBySide}
    >
      <DocumentCard document={document} />
      <MethodChoice usesAi={usesAi} onChange={setUsesAi} />
      <UnsavedAiTranslation document={document} />
      {detection.error && <Notice kind="warning" {...describeError(t, detection.error)} />}
      <Section footer={t(source === target ? 'translate.sameLanguage' : 'translate.figuresStay')}>
        <LanguageRow
          label={t('translate.from')}
          languages={SOURCE_LANGUAGES}
          value={chosenSource}
          automatic={automatic}
          onChange={chooseSource}
        />
        <LanguageRow
          label={t('translate.into')}
          languages={TARGET_LANGUAGES}
          value={target}
          onChange={chooseTarget}
        />
        <SwitchRow
          label={t('translate.sideBySide')}
          detail={t(`translate.sideBySideOf.${document.format}`)}
          isOn={sideBySide}
          onChange={setSideBySide}
        />
      </Section>
      {document.format === 'xlsx' && !sideBySide && <Notice message={t('translate.fixedCells')} />}
      {document.format === 'image' && <Notice message={t('convert.recognition.text')} />}
    </Form>
  );
}

function MethodChoice({
  usesAi,
  onChange,
}: {
  usesAi: boolean;
  onChange: (usesAi: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const hasQuota = usesLeft(useEntitlement(), 'aiTranslatePages') > 0;
  const aboutAi = t(hasQuota ? 'translate.aiDetail' : 'translate.aiLocked');
  return (
    <View style={styles.method}>
      <Segments
        label={t('translate.method')}
        options={[
          { value: false, label: t('translate.onDevice') },
          { value: true, label: t('translate.ai') },
        ]}
        value={usesAi}
        locked={hasQuota ? undefined : true}
        onChange={onChange}
      />
      <Text variant="detail" color={usesAi && !hasQuota ? 'warning' : 'mutedText'}>
        {usesAi ? aboutAi : t('translate.onDeviceDetail')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ method: { gap: space.s } });
