import { TARGETS_OF, type Target } from '@folio/contract/engine/convert';
import type { Format } from '@folio/contract/formats';
import FileImage from 'lucide-react-native/icons/file-image';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Translate } from '../../i18n/i18n';
import { Row, Section } from '../../ui/Row';

const LOOKS = {
  pdf: { icon: FileText, badge: 'pdf' },
  docx: { icon: FilePen, badge: 'docx' },
  xlsx: { icon: FileSpreadsheet, badge: 'xlsx' },
  jpg: { icon: FileImage, badge: 'image' },
  png: { icon: FileImage, badge: 'image' },
  txt: { icon: FileType, badge: 'txt' },
} as const;

function whatIsKept(t: Translate, from: Format, to: Target): string {
  if (to === 'pdf' && (from === 'image' || from === 'xlsx' || from === 'txt'))
    return t(`convert.keeps.pdfFrom.${from}`);
  if (to === 'docx' && (from === 'image' || from === 'xlsx' || from === 'txt'))
    return t(`convert.keeps.docxFrom.${from}`);
  return t(`convert.keeps.${to}`);
}

interface TargetPickerProps {
  from: Format;
  value: Target;
  onChange: (target: Target) => void;
}

export function TargetPicker({ from, value, onChange }: TargetPickerProps): ReactNode {
  const { t } = useTranslation();
  const mayRecognize = (from === 'image' || from === 'pdf') && ['docx', 'xlsx', 'txt'].includes(value);
  const advice = t(value === 'xlsx' ? 'convert.recognition.cells' : 'convert.recognition.text');
  return (
    <Section title={t('convert.to')} footer={mayRecognize ? advice : undefined}>
      {TARGETS_OF[from].map((target) => (
        <Row
          key={target}
          {...LOOKS[target]}
          label={t(`convert.targets.${target}`)}
          detail={whatIsKept(t, from, target)}
          isOn={target === value}
          onPress={() => onChange(target)}
        />
      ))}
    </Section>
  );
}
