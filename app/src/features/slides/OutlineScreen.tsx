import { inputFile } from '@folio/contract/engine/files';
import { slidesEngine } from '@folio/contract/engine/slides';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeptResult } from '../../ai/use-kept-result';
import { MAX_NAME_LENGTH } from '../../documents/names';
import { useJob } from '../../jobs/use-job';
import { useFolio } from '../../shell/folio-context';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { FormScreen } from '../../ui/Screen';
import { KEPT_OUTLINE, type Outline } from './outline';
import { SlideFields } from './SlideFields';
import { ThemePicker } from './ThemePicker';
import { useLogo } from './use-logo';

export function OutlineScreen(): ReactNode {
  const { result, keep } = useKeptResult(KEPT_OUTLINE);
  return result && <OutlineForm suggested={result} keep={keep} />;
}

function OutlineForm({
  suggested,
  keep,
}: {
  suggested: Outline;
  keep: (outline: Outline) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const runJob = useJob();
  const { picture } = useLogo();
  const [outline, setOutline] = useState(suggested);
  const { slides, theme } = outline;

  function change(changes: Partial<Outline>): void {
    setOutline({ ...outline, ...changes });
    attempt(() => keep({ ...outline, ...changes }));
  }

  const create = (): Promise<unknown> =>
    runJob({
      kind: 'slides',
      title: t('slides.creating'),
      inputs: [],
      params: { theme },
      work: async ({ call, out }) => {
        const logo = picture && inputFile(picture.path);
        const file = await call(slidesEngine, 'build', { slides, theme, logo, footer: t('aiLabel'), out });
        return [
          {
            name: slides[0]?.title.trim().slice(0, MAX_NAME_LENGTH) || t('untitled'),
            file,
            aiGenerated: true,
          },
        ];
      },
    });

  return (
    <FormScreen
      title={t('slides.outline')}
      action={<Button label={t('slides.create')} onPress={() => attempt(create)} />}
    >
      <Notice message={t('slides.outlineNote')} />
      <ThemePicker theme={theme} onChange={(name) => change({ theme: name })} />
      {slides.map((slide, index) => (
        <SlideFields
          key={index}
          number={index + 1}
          slide={slide}
          onChange={(changed) => change({ slides: slides.map((each) => (each === slide ? changed : each)) })}
        />
      ))}
    </FormScreen>
  );
}
