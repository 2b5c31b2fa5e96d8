import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { Feature } from '../../shell/feature';
import { PolishScreen } from './PolishScreen';
import { SuggestionsScreen } from './SuggestionsScreen';

export const polish: Feature = {
  screens: { Polish: PolishScreen, PolishSuggestions: SuggestionsScreen },
  documentActions: [
    {
      group: 'ai',
      icon: WandSparkles,
      label: (t) => t('polish.title'),
      detail: (t) => t('polish.detail'),
      appliesTo: ({ format }) => format !== 'xlsx' && format !== 'image',
      run: async ({ folio: { confirm, t }, navigation, document }) => {
        if (document.format !== 'pdf') return navigation.navigate('Polish', { documentId: document.id });
        const wantsWord = await confirm({
          title: t('polish.pdfTitle'),
          message: t('polish.pdfMessage'),
          action: t('polish.convert'),
        });
        if (wantsWord) navigation.navigate('Convert', { documentIds: [document.id] });
      },
    },
  ],
};
