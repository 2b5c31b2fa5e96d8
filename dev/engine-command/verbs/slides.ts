import { createI18n } from '@folio/app/src/i18n/i18n';
import { slidesEngine } from '@folio/contract/engine/slides';
import { aiResultSchemas } from '@folio/contract/relay/ai-results';
import { DEFAULT_THEME, THEME_NAMES } from '@folio/contract/slides/themes';
import * as v from 'valibot';
import { verb } from '../verb';

export const slides = verb(
  {
    slides: v.pipe(aiResultSchemas.slides.entries.slides, v.nonEmpty()),
    theme: v.optional(v.picklist(THEME_NAMES), DEFAULT_THEME),
  },
  async (deck, { files: [logo], out, call }) => {
    const footer = createI18n('en').t('aiLabel');
    return { files: [(await call(slidesEngine, 'build', { ...deck, footer, logo, out })).path] };
  },
);
