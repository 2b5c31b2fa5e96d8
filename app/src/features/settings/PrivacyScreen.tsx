import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import ScanText from 'lucide-react-native/icons/scan-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WhereTextGoes } from '../../ai/WhereTextGoes';
import { Fact } from '../../ui/Fact';
import { FormScreen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const FACTS = [
  { name: 'files', icon: ShieldCheck },
  { name: 'quota', icon: Hash },
  { name: 'billing', icon: ReceiptEuro },
  { name: 'packs', icon: Languages },
  { name: 'recognition', icon: ScanText },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <FormScreen title={t('settings.leaves.title')}>
      {FACTS.map(({ name, icon }) => (
        <Fact
          key={name}
          icon={icon}
          title={t(`settings.leaves.${name}.title`)}
          text={t(`settings.leaves.${name}.text`)}
        />
      ))}
      <Text variant="title" role="heading">
        {t('settings.leaves.ai')}
      </Text>
      <WhereTextGoes />
    </FormScreen>
  );
}
