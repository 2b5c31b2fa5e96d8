import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NAME_LENGTH } from '../../../documents/names';
import { useFolio } from '../../../shell/folio-context';
import { showResults, useAppNavigation } from '../../../shell/routes';
import { Button } from '../../../ui/Button';
import { SwitchRow } from '../../../ui/Row';
import { Sheet, SheetRows } from '../../../ui/Sheet';
import { TextField } from '../../../ui/TextField';
import { useScan } from '../use-scan';
import { saveScan, suggestName } from './save-scan';

export function SaveSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const navigation = useAppNavigation();
  const { pages } = useScan();

  function save(name: string | Promise<string>): void {
    onClose();
    folio.attempt(() => saveScan(folio, name, (saved) => showResults(navigation, saved)));
  }

  return (
    <Sheet title={t('scanner.saveTitle', { count: pages.length })} onClose={onClose} holdsInput>
      <SaveForm onSave={save} />
    </Sheet>
  );
}

function SaveForm({ onSave }: { onSave: (name: string | Promise<string>) => void }): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const queries = useQueryClient();
  const { scan, pages, ocr } = useScan();
  const [typedName, setTypedName] = useState<string>();
  const suggestion = queryOptions({
    queryKey: ['scanName', pages[0]],
    queryFn: () => suggestName(folio),
    staleTime: 'static',
  });
  const { data: suggestedName } = useQuery(suggestion);

  return (
    <>
      <TextField
        label={t('library.name')}
        value={typedName ?? suggestedName ?? ''}
        placeholder={suggestedName ?? t('scanner.suggesting')}
        onChangeText={setTypedName}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
      />
      <SheetRows>
        <SwitchRow
          label={t('scanner.recognize.label')}
          detail={t('scanner.recognize.detail')}
          isOn={ocr}
          onChange={(isOn) => folio.attempt(() => scan.change({ ocr: isOn }))}
        />
      </SheetRows>
      <Button
        label={t('scanner.savePdf')}
        onPress={() => onSave(typedName?.trim() || queries.fetchQuery(suggestion))}
      />
    </>
  );
}
