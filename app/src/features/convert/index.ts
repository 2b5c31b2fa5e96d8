import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { Feature } from '../../shell/feature';
import { ConvertScreen } from './ConvertScreen';

export const convert: Feature = {
  screens: { Convert: ConvertScreen },
  documentActions: [
    {
      group: 'tools',
      icon: ArrowRightLeft,
      label: (t) => t('convert.title'),
      detail: (t) => t('convert.detail'),
      appliesTo: () => true,
      run: async ({ folio, navigation, document }) => {
        // Only an unlocked Office file tells which kind it is.
        await folio.passwords.unlock(document);
        navigation.navigate('Convert', { documentIds: [document.id] });
      },
    },
  ],
  selectionActions: [
    {
      icon: ArrowRightLeft,
      label: (t) => t('convert.title'),
      appliesTo: (documents) => documents.length === 1 || documents.every(({ format }) => format === 'image'),
      run: async ({ folio, navigation, documents }) => {
        for (const document of documents) await folio.passwords.unlock(document);
        navigation.navigate('Convert', { documentIds: documents.map(({ id }) => id) });
      },
    },
  ],
};
