import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from './PromptSheet';

interface PageNumberSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  pageCount: number;
  onSubmit: (page: number) => void;
  onClose: () => void;
}

/** Asks for a number from 1 to `pageCount`, and closes when it has one. */
export function PageNumberSheet({ label, pageCount, onSubmit, ...sheet }: PageNumberSheetProps): ReactNode {
  const { t } = useTranslation();

  function submit(text: string): string | undefined {
    const page = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
    if (page < 1 || page > pageCount) return t('badPageNumber', { pageCount });
    sheet.onClose();
    onSubmit(page);
    return undefined;
  }

  return <PromptSheet {...sheet} field={{ label, inputMode: 'numeric' }} onSubmit={submit} />;
}
