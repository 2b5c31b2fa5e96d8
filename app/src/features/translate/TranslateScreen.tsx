import { SOURCE_LANGUAGES, TARGET_LANGUAGES } from '@folio/contract/text/languages';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usesLeft } from '../../billing/entitlement';
import { useEntitlement } from '../../billing/use-entitlement';
import { DocumentCard } from '../../documents/DocumentCard';
import { useDocument } from '../../documents/use-documents';
import { describeError } from '../../i18n/describe-error';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Notice } from '../../ui/Notice';
import { Row, Section, SwitchRow } from '../../ui/Row';
import { AiForm, UnsavedAiTranslation } from './AiForm';
import { DeviceForm } from './DeviceForm';
import { LanguageRow } from './LanguageRow';
import { languageName, usualTarget } from './languages';
import { useReading } from './use-reading';

export function TranslateScreen({ route }: ScreenProps<'Translate'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { services } = useFolio();
  const document = useDocument(route.params.documentId);
  const [chosenSource, chooseSource] = useState<string>();
  const [chosenTarget, chooseTarget] = useState<string>();
  const [usesAi, setUsesAi] = useState(false);
  const [sideBySide, setSideBySide] = useState(false);
  const hasQuota = usesLeft(useEntitlement(), 'aiTranslatePages') > 0;

  const detection = useReading(document, 'detectLanguage');
  const detected = detection.data ?? undefined;
  const source = chosenSource ?? detected;
  const target = chosenTarget ?? usualTarget([locale, ...services.device.locales()], source);
  const undetected = t(detection.isPending ? 'translate.detecting' : 'translate.choose');
  const automatic = detected ? t('translate.detected', { language: languageName(t, detected) }) : undetected;

  const Form = usesAi ? AiForm : DeviceForm;
  return (
    <Form
      document={document}
      languages={source && source !== target ? { source, target } : undefined}
      sideBySide={sideBySide}
    >
      <DocumentCard document={document} />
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
      <Section>
        <Row
          icon={Smartphone}
          label={t('translate.onDevice')}
          detail={t('translate.onDeviceDetail')}
          isOn={!usesAi}
          onPress={() => setUsesAi(false)}
        />
        <Row
          icon={hasQuota ? Sparkles : Lock}
          label={t('translate.ai')}
          detail={t(hasQuota ? 'translate.aiDetail' : 'translate.aiLocked')}
          isOn={usesAi}
          onPress={() => setUsesAi(true)}
        />
      </Section>
    </Form>
  );
}
