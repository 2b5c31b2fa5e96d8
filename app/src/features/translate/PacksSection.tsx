import { useQuery } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSize } from '../../i18n/format';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import { IconButton } from '../../ui/Button';
import { Row, Section } from '../../ui/Row';
import { languageName } from './languages';
import { Packs, type LocalPack } from './packs';

export function PacksSection(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const folio = useFolio();
  const store = new Packs(folio);
  const { data: packs, refetch } = useQuery({ queryKey: ['packs'], queryFn: () => store.list() });
  const nameOf = ({ source, target }: LocalPack): string =>
    `${languageName(t, source)} → ${languageName(t, target)}`;

  async function askToDelete(pack: LocalPack): Promise<void> {
    const agrees = await folio.confirm({
      title: nameOf(pack),
      message: t('translate.packs.deleteQuestion'),
      action: t('delete'),
      isDestructive: true,
    });
    if (!agrees) return;
    await store.delete(pack);
    await refetch();
  }

  return (
    <Section title={t('translate.packs.title')} footer={t('translate.packs.explanation')}>
      {packs?.length === 0 && <Row label={t('translate.packs.none')} />}
      {packs?.map((pack) => (
        <Row
          key={nameOf(pack)}
          label={nameOf(pack)}
          detail={
            pack.missingBytes > 0 ? t('translate.packs.incomplete') : formatSize(pack.sizeBytes, locale)
          }
          trailing={
            <IconButton
              icon={Trash}
              label={t('translate.packs.delete', { name: nameOf(pack) })}
              isDestructive
              onPress={() => folio.attempt(() => askToDelete(pack))}
            />
          }
        />
      ))}
    </Section>
  );
}
