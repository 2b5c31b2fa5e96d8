import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolio } from '../../shell/folio-context';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Row';

const CONFIRMATION_MS = 2000;

interface CopyRowProps {
  name: string;
  text: string;
  /** Where the text reads better in another form than the one that is copied. */
  shownAs?: string;
}

export function CopyRow({ name, text, shownAs = text }: CopyRowProps): ReactNode {
  const { t } = useTranslation();
  const { services, attempt } = useFolio();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  const button = (
    <IconButton
      icon={isCopied ? Check : Copy}
      label={isCopied ? t('subscription.copied') : t('subscription.copy', { what: name })}
      onPress={() => attempt(() => services.clipboard.write(text).then(() => setIsCopied(true)))}
    />
  );
  return <Row label={shownAs} detail={name} trailing={button} />;
}
