import Languages from 'lucide-react-native/icons/languages';
import Rows2 from 'lucide-react-native/icons/rows-2';
import type { DocumentAction, Feature } from '../../shell/feature';
import { PacksSection } from './PacksSection';
import { ParagraphPairsScreen } from './ParagraphPairsScreen';
import { TranslateScreen } from './TranslateScreen';

const showPairs: DocumentAction['run'] = ({ navigation, document }) =>
  navigation.navigate('ParagraphPairs', { documentId: document.id });

export const translate: Feature = {
  screens: { Translate: TranslateScreen, ParagraphPairs: ParagraphPairsScreen },
  SettingsSection: PacksSection,
  documentActions: [
    {
      group: 'translate',
      icon: Languages,
      label: (t) => t('translate.title'),
      appliesTo: ({ translation }) => translation !== 'sideBySide',
      run: ({ navigation, document }) => navigation.navigate('Translate', { documentId: document.id }),
    },
    {
      group: 'translate',
      icon: Rows2,
      label: (t) => t('translate.pairs.short'),
      appliesTo: ({ translation }) => translation === 'sideBySide',
      run: showPairs,
    },
    {
      group: 'menu',
      icon: Rows2,
      label: (t) => t('translate.pairs.compare'),
      appliesTo: ({ translation }) => translation === 'alone',
      run: showPairs,
    },
  ],
};
