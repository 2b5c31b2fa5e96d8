import { aiResultSchemas } from '@folio/contract/relay/ai-results';
import { THEME_NAMES } from '@folio/contract/slides/themes';
import * as v from 'valibot';
import type { ResultKind } from '../../ai/kept-result';

const outlineSchema = v.object({ ...aiResultSchemas.slides.entries, theme: v.picklist(THEME_NAMES) });

export type Outline = v.InferOutput<typeof outlineSchema>;

export const KEPT_OUTLINE: ResultKind<Outline> = { name: 'slides', schema: outlineSchema };
