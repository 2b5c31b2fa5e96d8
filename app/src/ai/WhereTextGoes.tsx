import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../ui/Fact';

const STEPS = [
  { name: 'phone', icon: Smartphone },
  { name: 'relay', icon: Lock },
  { name: 'model', icon: Sparkles },
  { name: 'deletion', icon: Timer },
] as const;

/** What the user consents to. A change in substance needs a new `CONSENT_VERSION`. */
export function WhereTextGoes(): ReactNode {
  const { t } = useTranslation();
  return STEPS.map(({ name, icon }) => (
    <Fact key={name} icon={icon} title={t(`aiGate.${name}.title`)} text={t(`aiGate.${name}.text`)} />
  ));
}
