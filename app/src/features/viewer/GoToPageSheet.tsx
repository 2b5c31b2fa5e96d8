import type { ViewPosition } from '@folio/contract/engine/viewer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../../ui/PromptSheet';

interface GoToPageSheetProps {
  pageCount: number;
  onGo: (position: ViewPosition) => void;
  onClose: () => void;
}

export function GoToPageSheet({ pageCount, onGo, onClose }: GoToPageSheetProps): ReactNode {
  const { t } = useTranslation();

  function go(text: string): string | undefined {
    const page = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
    if (page < 1 || page > pageCount) return t('viewer.badPageNumber', { pageCount });
    onClose();
    onGo({ page, offset: 0 });
    return undefined;
  }

  return (
    <PromptSheet
      title={t('viewer.goToPage')}
      field={{ label: t('viewer.pageNumber', { pageCount }), inputMode: 'numeric' }}
      submitLabel={t('open')}
      onSubmit={go}
      onClose={onClose}
    />
  );
}
