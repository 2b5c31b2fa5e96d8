import Printer from 'lucide-react-native/icons/printer';
import type { Feature } from '../../shell/feature';

export const print: Feature = {
  documentActions: [
    {
      group: 'menu',
      icon: Printer,
      label: (t) => t('viewer.print'),
      // The systems' print services can't open a protected PDF, and it must not be written out in the clear.
      appliesTo: ({ format, encrypted }) => format === 'pdf' && !encrypted,
      run: ({ folio, document }) => folio.services.outbox.printPdf(document.localPath),
    },
  ],
};
