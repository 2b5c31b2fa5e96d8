import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import { FolioError } from '@folio/contract/errors';
import { MEGABYTE } from '@folio/contract/formats';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asPdf } from '../../documents/as-pdf';
import { useDocument } from '../../documents/use-documents';
import { formatSize } from '../../i18n/format';
import { useLocale } from '../../i18n/use-locale';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Segments } from '../../ui/Choices';
import { FormTextField } from '../../ui/TextField';
import { bytesIn, shrinkForm } from './forms';
import { useTool } from './run-tool';
import { ToolScreen } from './ToolScreen';

/** What mail servers and upload forms commonly allow. */
const COMMON_LIMITS = [0.5, 1, 2, 5, 10, 20].map((megabytes) => megabytes * MEGABYTE);
const LIMITS_OFFERED = 4;

export function ShrinkScreen({ route }: ScreenProps<'Shrink'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { library, confirm } = useFolio();
  const document = useDocument(route.params.documentId);
  const run = useTool(document);
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(shrinkForm(t, document.sizeBytes)),
    defaultValues: { size: '' },
  });
  const maxBytes = bytesIn(useWatch({ control, name: 'size' }));
  const limits = COMMON_LIMITS.filter((limit) => limit < document.sizeBytes).slice(-LIMITS_OFFERED);

  const wantsClosest = (sizeBytes: number): Promise<boolean> =>
    confirm({
      title: t('pdfTools.shrink.doesNotFit', { size: formatSize(maxBytes, locale) }),
      message: t('errors.doesNotFit'),
      action: t('pdfTools.shrink.keepClosest', { size: formatSize(sizeBytes, locale) }),
    });

  const start = handleSubmit(() =>
    run({
      kind: 'shrink',
      title: t('pdfTools.shrink.running'),
      params: { maxBytes },
      work: async (input, tools) => {
        const params = { file: await asPdf(input, tools), maxBytes, out: tools.out };
        const { file, sizeBytes } = await tools.call(pdfToolsEngine, 'shrink', params);
        if (sizeBytes >= document.sizeBytes) throw new FolioError('doesNotFit');
        if (sizeBytes > maxBytes && !(await wantsClosest(sizeBytes))) throw new FolioError('cancelled');
        return [{ name: library.nameForCopy(document, t('pdfTools.shrink.copyLabel')), file }];
      },
    }),
  );

  return (
    <ToolScreen tool="shrink" document={document} onStart={start}>
      <FormTextField
        control={control}
        name="size"
        label={t('pdfTools.shrink.size')}
        hint={t('pdfTools.shrink.hint')}
        keyboardType="decimal-pad"
      />
      {limits.length > 1 && (
        <Segments
          label={t('pdfTools.shrink.commonLimits')}
          options={limits.map((value) => ({ value, label: formatSize(value, locale) }))}
          value={maxBytes}
          onChange={(limit) => setValue('size', formatSize(limit, locale), { shouldValidate: true })}
        />
      )}
    </ToolScreen>
  );
}
