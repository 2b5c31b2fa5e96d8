import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation } from '../../shell/routes';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useLogo } from './use-logo';

export function LogoRow(): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const navigation = useAppNavigation();
  const { isAllowed, picture, pick, remove } = useLogo();

  if (!isAllowed) {
    const lock = <Icon shape={Lock} color="mutedText" size={18} />;
    return (
      <Row
        label={t('slides.addLogo')}
        detail={t('slides.logoNeedsPlus')}
        trailing={lock}
        onPress={() => navigation.navigate('Plans', { tier: 'plus' })}
      />
    );
  }
  if (!picture)
    return (
      <Row label={t('slides.addLogo')} detail={t('slides.logoStays')} leadsOn onPress={() => attempt(pick)} />
    );
  const logo = <Image source={{ uri: picture.uri }} resizeMode="contain" style={styles.logo} />;
  return <Row isDestructive label={t('slides.removeLogo')} trailing={logo} onPress={() => attempt(remove)} />;
}

const styles = StyleSheet.create({ logo: { width: 88, height: 36 } });
