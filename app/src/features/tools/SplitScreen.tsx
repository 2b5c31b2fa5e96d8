import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import type { PageRange } from '@folio/contract/text/page-ranges';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asPdf } from '../../documents/as-pdf';
import { useDocument } from '../../documents/use-documents';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/TextField';
import { splitForm } from './forms';
import { useTool } from './run-tool';
import { ToolScreen } from './ToolScreen';

const everyPage = (pageCount: number): string =>
  Array.from({ length: pageCount }, (_, index) => index + 1).join(', ');

export function SplitScreen({ route }: ScreenProps<'Split'>): ReactNode {
  const { t } = useTranslation();
  const { library } = useFolio();
  const document = useDocument(route.params.documentId);
  const run = useTool(document);
  const pageCount = document.format === 'pdf' ? document.pageCount : undefined;
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(splitForm(t, pageCount)),
    defaultValues: { ranges: '' },
  });

  const nameOf = ({ first, last }: PageRange): string =>
    library.nameForCopy(
      document,
      t(first === last ? 'pdfTools.split.pageLabel' : 'pdfTools.split.rangeLabel', { first, last }),
    );

  const start = handleSubmit(({ ranges }) =>
    run({
      kind: 'split',
      title: t('pdfTools.split.running'),
      params: { ranges },
      work: async (input, tools) => {
        const parts = await tools.call(pdfToolsEngine, 'split', {
          file: await asPdf(input, tools),
          ranges,
          out: tools.out,
        });
        return parts.map(({ range, file }) => ({ name: nameOf(range), file }));
      },
    }),
  );

  return (
    <ToolScreen tool="split" document={document} onStart={start}>
      <FormTextField
        control={control}
        name="ranges"
        label={t('pdfTools.split.ranges')}
        hint={t('pdfTools.split.hint')}
        placeholder="1-3, 5"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {pageCount !== undefined && pageCount > 1 && (
        <Button
          kind="secondary"
          label={t('pdfTools.split.everyPage')}
          onPress={() => setValue('ranges', everyPage(pageCount), { shouldValidate: true })}
        />
      )}
    </ToolScreen>
  );
}
