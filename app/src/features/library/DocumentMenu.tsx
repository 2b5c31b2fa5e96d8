import Copy from 'lucide-react-native/icons/copy';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import Share from 'lucide-react-native/icons/share';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { MAX_NAME_LENGTH } from '../../documents/names';
import { shareDocument } from '../../documents/share';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation } from '../../shell/routes';
import type { Command } from '../../ui/command';
import { CommandSheet } from '../../ui/CommandSheet';
import { PromptSheet } from '../../ui/PromptSheet';
import { moveToTrash } from './deleting';

interface DocumentMenuProps {
  document: Document;
  /** These stand first. */
  moreCommands?: Command[];
  onClose: () => void;
  onDeleted?: () => void;
}

export function DocumentMenu({
  document,
  moreCommands = [],
  onClose,
  onDeleted,
}: DocumentMenuProps): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const { library, services, attempt } = folio;
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const source = library.find(document.parentId);

  function rename(text: string): string | undefined {
    const name = text.trim();
    if (name === '') return t('library.nameMissing');
    attempt(() => library.update(document, { name }).then(onClose));
    return undefined;
  }

  async function remove(): Promise<void> {
    if (await moveToTrash(folio, [document])) onDeleted?.();
  }

  if (isRenaming) {
    return (
      <PromptSheet
        title={t('library.rename')}
        field={{ label: t('library.name'), maxLength: MAX_NAME_LENGTH }}
        initialText={document.name}
        submitLabel={t('save')}
        onSubmit={rename}
        onClose={onClose}
      />
    );
  }

  const toSource = source &&
    !source.deletedAt && {
      icon: CornerUpLeft,
      label: t('library.showSource'),
      detail: source.name,
      onPress: () => navigation.push('Viewer', { documentId: source.id }),
    };
  const commands = [
    ...moreCommands,
    {
      icon: Share,
      label: t('share'),
      onPress: () => attempt(() => shareDocument(services.outbox, document)),
    },
    {
      icon: TextCursorInput,
      label: t('library.rename'),
      staysOpen: true,
      onPress: () => setIsRenaming(true),
    },
    {
      icon: Copy,
      label: t('library.duplicate'),
      onPress: () => attempt(() => library.duplicate(document, t('library.duplicateLabel'))),
    },
    ...(toSource ? [toSource] : []),
    {
      icon: Trash,
      label: t('delete'),
      isDestructive: true,
      onPress: () => attempt(remove),
    },
  ];
  return <CommandSheet title={document.name} commands={commands} onClose={onClose} />;
}
