import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { shareDocument } from '../../documents/share';
import { useFolio } from '../../shell/folio-context';
import { Toolbar } from '../../ui/Toolbar';
import { useMenus } from '../../ui/use-menus';
import type { CommandsIn } from './use-document-commands';

export function ViewerToolbar({
  document,
  commandsIn,
}: {
  document: Document;
  commandsIn: CommandsIn;
}): ReactNode {
  const { t } = useTranslation();
  const { services, attempt } = useFolio();
  const { menu, openMenu } = useMenus();
  const commands = [
    ...commandsIn('edit'),
    ...menu(Wrench, t('tools'), commandsIn('tools')),
    ...commandsIn('translate'),
    ...menu(Sparkles, t('viewer.ai'), commandsIn('ai')),
    {
      icon: Share,
      label: t('share'),
      onPress: () => attempt(() => shareDocument(services.outbox, document)),
    },
  ];
  return (
    <>
      <Toolbar commands={commands} />
      {openMenu}
    </>
  );
}
