import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../ui/Choices';
import type { Viewer } from './use-viewer';

export function SheetTabs({ viewer: { view, goTo } }: { viewer: Viewer }): ReactNode {
  const { t } = useTranslation();
  if (!view?.sheetNames) return null;
  return (
    <Chips
      label={t('viewer.sheets')}
      options={view.sheetNames.map((label, index) => ({ label, value: index + 1 }))}
      value={view.position.page}
      onChange={(page) => goTo({ page, offset: 0 })}
    />
  );
}
