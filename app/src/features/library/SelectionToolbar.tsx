import CheckCheck from 'lucide-react-native/icons/check-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import type { SelectionAction } from '../../shell/feature';
import { useFolio } from '../../shell/folio-context';
import { useOffer } from '../../shell/use-offer';
import { Toolbar } from '../../ui/Toolbar';
import { moveToTrash } from './deleting';
import type { Selection } from './use-selection';

const deleting: SelectionAction = {
  icon: Trash,
  label: (t) => t('delete'),
  appliesTo: () => true,
  run: ({ folio, documents }) => moveToTrash(folio, documents),
};

export function SelectionToolbar({
  selection,
  shown,
}: {
  selection: Selection;
  shown: Document[];
}): ReactNode {
  const { t } = useTranslation();
  const offer = useOffer();
  const { documents } = selection;
  const hasAll = shown.length > 0 && shown.every(selection.has);
  const actions = [...useFolio().features.flatMap((feature) => feature.selectionActions ?? []), deleting];

  const commands = actions.map((action) => {
    const command = offer(action, { documents });
    return {
      ...command,
      disabled: documents.length === 0 || !action.appliesTo(documents),
      isDestructive: action === deleting,
      onPress: () => {
        selection.end();
        command.onPress();
      },
    };
  });
  return (
    <Toolbar
      commands={[
        {
          icon: CheckCheck,
          label: t('library.selectAll'),
          isOn: hasAll,
          onPress: () => selection.set(hasAll ? [] : shown),
        },
        ...commands,
      ]}
    />
  );
}
