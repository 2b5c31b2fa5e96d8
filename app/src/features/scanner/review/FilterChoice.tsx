import { SCAN_FILTERS } from '@folio/contract/engine/scan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFolio } from '../../../shell/folio-context';
import { TextButton } from '../../../ui/Button';
import { Chips } from '../../../ui/Choices';
import type { ScanPage } from '../scan-session';
import { useScan } from '../use-scan';

export function FilterChoice({ page }: { page: ScanPage }): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const { scan, pages } = useScan();
  const { filter } = page;
  const withFilter = (other: ScanPage): ScanPage => (other.filter === filter ? other : { ...other, filter });
  return (
    <>
      {pages.some((other) => other.filter !== filter) && (
        <TextButton
          label={t('scanner.filterAll')}
          onPress={() => attempt(() => scan.setPages(pages.map(withFilter)))}
        />
      )}
      <Chips
        label={t('scanner.filter')}
        options={SCAN_FILTERS.map((value) => ({ value, label: t(`scanner.filters.${value}`) }))}
        value={filter}
        onChange={(chosen) => attempt(() => scan.changePage(page, { filter: chosen }))}
      />
    </>
  );
}
