import { MERGE_INPUTS } from '@folio/contract/engine/pdf-tools';
import Combine from 'lucide-react-native/icons/combine';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Scissors from 'lucide-react-native/icons/scissors';
import Shrink from 'lucide-react-native/icons/shrink';
import Stamp from 'lucide-react-native/icons/stamp';
import type { DocumentAction, Feature } from '../../shell/feature';
import { MergeScreen } from './MergeScreen';
import { ProtectScreen } from './ProtectScreen';
import { removePassword } from './remove-password';
import { ShrinkScreen } from './ShrinkScreen';
import { SortPagesScreen } from './SortPagesScreen';
import { SplitScreen } from './SplitScreen';
import { WatermarkScreen } from './WatermarkScreen';

export { runToolAndShow } from './run-tool';

type ToolName = 'sortPages' | 'merge' | 'split' | 'shrink' | 'watermark' | 'protect' | 'unprotect';
type ToolScreen = 'SortPages' | 'Split' | 'Shrink' | 'Watermark' | 'Protect';

function tool(name: ToolName): Pick<DocumentAction, 'group' | 'label' | 'detail' | 'appliesTo'> {
  return {
    group: 'tools',
    appliesTo: () => true,
    label: (t) => t(`pdfTools.${name}.title`),
    detail: (t) => t(`pdfTools.${name}.detail`),
  };
}

/** The password comes first, because only an unlocked file can tell of its pages. */
function opens(screen: ToolScreen): DocumentAction['run'] {
  return async ({ folio, navigation, document }) => {
    await folio.passwords.unlock(document);
    navigation.navigate(screen, { documentId: document.id });
  };
}

export const tools: Feature = {
  screens: {
    SortPages: SortPagesScreen,
    Merge: MergeScreen,
    Split: SplitScreen,
    Shrink: ShrinkScreen,
    Watermark: WatermarkScreen,
    Protect: ProtectScreen,
  },
  documentActions: [
    {
      ...tool('sortPages'),
      icon: LayoutGrid,
      appliesTo: ({ format }) => format === 'pdf',
      run: opens('SortPages'),
    },
    {
      ...tool('merge'),
      icon: Combine,
      run: ({ navigation, document }) => navigation.navigate('Merge', { documentIds: [document.id] }),
    },
    { ...tool('split'), icon: Scissors, run: opens('Split') },
    { ...tool('shrink'), icon: Shrink, run: opens('Shrink') },
    { ...tool('watermark'), icon: Stamp, run: opens('Watermark') },
    {
      ...tool('protect'),
      icon: Lock,
      run: opens('Protect'),
    },
    { ...tool('unprotect'), icon: LockOpen, appliesTo: ({ encrypted }) => encrypted, run: removePassword },
  ],
  selectionActions: [
    {
      icon: Combine,
      label: (t) => t('pdfTools.merge.title'),
      appliesTo: (documents) => documents.length >= MERGE_INPUTS.min,
      run: ({ navigation, documents }) =>
        navigation.navigate('Merge', { documentIds: documents.map(({ id }) => id) }),
    },
  ],
};
