import { TARGETS_OF, type Target } from '@folio/contract/engine/convert';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../documents/DocumentCard';
import { DocumentOrder } from '../../documents/DocumentOrder';
import { useDocument, useDocumentsWithIds } from '../../documents/use-documents';
import { describeError } from '../../i18n/describe-error';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Section, SwitchRow } from '../../ui/Row';
import { ActionBar, FormScreen, Screen } from '../../ui/Screen';
import { prepareConversion } from './conversion';
import { TargetPicker } from './TargetPicker';
import { useSheets, type SheetChoice } from './use-sheets';

export function ConvertScreen({ route }: ScreenProps<'Convert'>): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const run = useJob();
  const [ids, setIds] = useState(route.params.documentIds);
  const first = useDocument(ids[0] ?? '');
  const others = useDocumentsWithIds(ids.slice(1));
  const [to, setTo] = useState<Target>(TARGETS_OF[first.format][0]);
  const sheets = useSheets(first);
  const start = useMutation({
    mutationFn: async () =>
      run(await prepareConversion(folio, { documents: [first, ...others], to, sheets: sheets.chosen })),
    onError: folio.showError,
  });

  const picker = <TargetPicker from={first.format} value={to} onChange={setTo} />;
  const button = (
    <Button
      label={t('convert.title')}
      disabled={first.format === 'xlsx' && !sheets.chosen?.length}
      isBusy={start.isPending}
      onPress={() => start.mutate()}
    />
  );

  if (others.length === 0) {
    return (
      <FormScreen title={t('convert.title')} action={button}>
        <DocumentCard document={first} />
        {picker}
        <SheetSwitches {...sheets} />
      </FormScreen>
    );
  }
  return (
    <Screen title={t('convert.title')} isNarrow bottom={<ActionBar>{button}</ActionBar>}>
      <DocumentOrder
        documents={[first, ...others]}
        onChange={setIds}
        header={picker}
        hint={t('convert.orderHint')}
      />
    </Screen>
  );
}

function SheetSwitches({ all, chosen, toggle, error }: SheetChoice): ReactNode {
  const { t } = useTranslation();
  if (error) return <Notice kind="warning" {...describeError(t, error)} />;
  if (chosen && all.length === 0) return <Notice kind="warning" message={t('errors.nothingToConvert')} />;
  if (all.length < 2) return null;
  return (
    <Section title={t('convert.sheets')} footer={t('convert.hiddenStaysOut')}>
      {all.map((sheet) => (
        <SwitchRow
          key={sheet.name}
          label={sheet.name}
          isOn={chosen?.includes(sheet) ?? false}
          onChange={() => toggle(sheet.name)}
        />
      ))}
    </Section>
  );
}
