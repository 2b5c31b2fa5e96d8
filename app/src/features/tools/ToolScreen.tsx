import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { DocumentCard } from '../../documents/DocumentCard';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { FormScreen } from '../../ui/Screen';

interface ToolScreenProps {
  tool: 'split' | 'watermark' | 'protect' | 'shrink';
  document: Document;
  keepsFormat?: boolean;
  onStart: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of a tool that works on one Document: the Document, the tool's fields, and its button. */
export function ToolScreen({
  tool,
  document,
  keepsFormat = document.format === 'pdf',
  onStart,
  children,
}: ToolScreenProps): ReactNode {
  const { t } = useTranslation();
  const start = useMutation({ mutationFn: () => onStart() });
  return (
    <FormScreen
      title={t(`pdfTools.${tool}.title`)}
      action={
        <Button label={t(`pdfTools.${tool}.start`)} isBusy={start.isPending} onPress={() => start.mutate()} />
      }
    >
      <DocumentCard document={document} />
      {!keepsFormat && <Notice message={t('pdfTools.resultIsPdf')} />}
      {children}
    </FormScreen>
  );
}
