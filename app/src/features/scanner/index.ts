import ScanLine from 'lucide-react-native/icons/scan-line';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { Feature } from '../../shell/feature';
import { recognizeDocument } from './recognize-document';
import { RetakeScreen } from './RetakeScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { ScannerScreen } from './ScannerScreen';
import { startScan } from './start-scan';
import { ScanResident } from './use-scan';

export { CameraScreen } from './camera/CameraScreen';
export { CornersScreen } from './corners/CornersScreen';

export const scanner: Feature = {
  screens: { Scanner: ScannerScreen, ScanReview: ReviewScreen, ScanRetake: RetakeScreen },
  Resident: ScanResident,
  libraryActions: [{ group: 'scan', icon: ScanLine, label: (t) => t('scanner.scan'), run: startScan }],
  documentActions: [
    {
      group: 'tools',
      icon: ScanText,
      label: (t) => t('scanner.recognize.label'),
      detail: (t) => t('scanner.recognize.detail'),
      appliesTo: ({ format }) => format === 'pdf' || format === 'image',
      run: recognizeDocument,
    },
  ],
};
