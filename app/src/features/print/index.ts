import Printer from 'lucide-react-native/icons/printer';
import type { Feature } from '../../shell/feature';
import { printDocument } from './print-document';

export const print: Feature = {
  documentActions: [
    {
      group: 'menu',
      icon: Printer,
      label: (t) => t('viewer.print'),
      appliesTo: () => true,
      run: ({ folio, document }) => printDocument(folio, document),
    },
  ],
};
