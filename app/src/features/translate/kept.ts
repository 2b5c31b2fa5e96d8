import * as v from 'valibot';
import type { ResultKind } from '../../ai/kept-result';

const pairsSchema = v.array(
  v.object({
    page: v.number(),
    source: v.string(),
    translation: v.string(),
    untranslated: v.array(v.string()),
  }),
);

/** Lies beside a translated Document. */
export const KEPT_PAIRS: ResultKind<v.InferOutput<typeof pairsSchema>> = {
  name: 'pairs',
  schema: pairsSchema,
};

const aiTranslationSchema = v.object({
  languages: v.object({ source: v.string(), target: v.string() }),
  sideBySide: v.boolean(),
  pages: v.optional(v.array(v.object({ first: v.number(), last: v.number() }))),
  /** Each text that was sent, with what came back for it. */
  translations: v.array(v.tuple([v.string(), v.string()])),
});
export type AiTranslation = v.InferOutput<typeof aiTranslationSchema>;

/** Lies beside the source from when it is paid for until it has become a Document. */
export const KEPT_AI_TRANSLATION: ResultKind<AiTranslation> = {
  name: 'translation',
  schema: aiTranslationSchema,
};
