import { aiResultSchemas } from '@folio/contract/relay/ai-results';
import * as v from 'valibot';
import type { ResultKind } from '../../ai/kept-result';

const schema = v.object({
  diagram: aiResultSchemas.diagram,
  /** Where its text stood in the Document. */
  selection: v.optional(v.object({ text: v.string(), page: v.number(), paragraph: v.optional(v.number()) })),
});

export const KEPT_DIAGRAM: ResultKind<v.InferOutput<typeof schema>> = { name: 'diagram', schema };
