import { TARGETS_OF, type Target } from '@folio/contract/engine/convert';
import { useMutation } from '@tanstack/react-query';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentCard } from '../../documents/DocumentCard';
import { useDocument, useDocuments } from '../../documents/use-documents';
import { describeError } from '../../i18n/describe-error';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Section, SwitchRow } from '../../ui/Row';
import { ActionBar, FormScreen, Screen } from '../../ui/Screen';
import { moved, SortableGrid } from '../../ui/SortableGrid';
import { Text } from '../../ui/Text';
import { prepareConversion } from './conversion';
import { TargetPicker } from './TargetPicker';
import { useSheets, type SheetChoice } from './use-sheets';

export function ConvertScreen({ route }: ScreenProps<'Convert'>): ReactNode {
  const { t } = useTranslation();
  const folio = useFolio();
  const run = useJob();
  const all = useDocuments();
  const [ids, setIds] = useState(route.params.documentIds);
  const first = useDocument(ids[0] ?? '');
  const others = ids.slice(1).flatMap((id) => all.find((document) => document.id === id) ?? []);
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
  const pictures = [first, ...others];
  return (
    <Screen title={t('convert.title')} isNarrow bottom={<ActionBar>{button}</ActionBar>}>
      <SortableGrid
        items={pictures}
        keyOf={({ id }) => id}
        columns={1}
        onMove={(from, place) => setIds(moved(pictures, from, place).map(({ id }) => id))}
        header={
          <>
            {picker}
            <Text variant="detail" color="mutedText">
              {t('convert.orderHint')}
            </Text>
          </>
        }
        renderItem={(picture, _, moves) => (
          <DocumentCard
            {...moves}
            document={picture}
            leading={<Icon shape={GripVertical} color="mutedText" />}
          />
        )}
      />
    </Screen>
  );
}

function SheetSwitches({ all, chosen, choose, error }: SheetChoice): ReactNode {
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
          onChange={(isOn) => choose(sheet.name, isOn)}
        />
      ))}
    </Section>
  );
}
