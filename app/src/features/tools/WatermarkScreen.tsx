import { pdfToolsEngine, WATERMARK_OPACITY } from '@folio/contract/engine/pdf-tools';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asPdf } from '../../documents/as-pdf';
import { useDocument } from '../../documents/use-documents';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Section } from '../../ui/Row';
import { SliderRow } from '../../ui/SliderRow';
import { FormTextField } from '../../ui/TextField';
import { watermarkForm } from './forms';
import { useTool } from './run-tool';
import { ToolScreen } from './ToolScreen';
import { WatermarkPreview } from './WatermarkPreview';

const percent = (share: number): number => Math.round(100 * share);

export function WatermarkScreen({ route }: ScreenProps<'Watermark'>): ReactNode {
  const { t } = useTranslation();
  const { library } = useFolio();
  const document = useDocument(route.params.documentId);
  const run = useTool(document);
  const { control, handleSubmit, setValue, watch } = useForm({
    resolver: yupResolver(watermarkForm(t)),
    defaultValues: { text: t('pdfTools.watermark.defaultText'), opacity: 0.3, angle: 45 },
  });
  const shown = watch();

  const start = handleSubmit((watermark) =>
    run({
      kind: 'watermark',
      title: t('pdfTools.watermark.running'),
      params: { ...watermark },
      work: async (input, tools) => {
        const params = { file: await asPdf(input, tools), ...watermark, out: tools.out };
        const name = library.nameForCopy(document, t('pdfTools.watermark.copyLabel'));
        return [{ name, file: await tools.call(pdfToolsEngine, 'watermark', params) }];
      },
    }),
  );

  return (
    <ToolScreen tool="watermark" document={document} onStart={start}>
      <FormTextField control={control} name="text" label={t('pdfTools.watermark.text')} selectTextOnFocus />
      <WatermarkPreview document={document} watermark={shown} />
      <Section>
        <SliderRow
          label={t('pdfTools.watermark.opacity')}
          range={{ min: percent(WATERMARK_OPACITY.min), max: percent(WATERMARK_OPACITY.max), step: 5 }}
          value={percent(shown.opacity)}
          valueText={t('pdfTools.watermark.percent', { percent: percent(shown.opacity) })}
          onChange={(value) => setValue('opacity', Math.round(value) / 100)}
        />
        <SliderRow
          label={t('pdfTools.watermark.angle')}
          range={{ min: -90, max: 90, step: 5 }}
          value={shown.angle}
          valueText={`${shown.angle}°`}
          onChange={(angle) => setValue('angle', Math.round(angle))}
        />
      </Section>
    </ToolScreen>
  );
}
