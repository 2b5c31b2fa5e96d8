import * as v from 'valibot';

/** Raise this when the consent sheet's substance changes, and everyone is asked again. */
export const CONSENT_VERSION = 1;

export const AI_FEATURES = ['translate', 'slides', 'diagram', 'polish', 'check'] as const;
export type AiFeature = (typeof AI_FEATURES)[number];

export const MAX_CHUNK_CHARS = 4000;
const MAX_JOB_CHUNKS = 500;
export const MAX_RESENDS = 2;
export const RESEND_WINDOW_MS = 60 * 60 * 1000;

/** A deck or a diagram is whole after one chunk, so a job that claimed more would never have to be paid for. */
export function maxChunksOf(feature: AiFeature): number {
  return feature === 'slides' || feature === 'diagram' ? 1 : MAX_JOB_CHUNKS;
}

export const MIN_SLIDES = 3;
export const MAX_SLIDES = 20;
export const MAX_GLOSSARY_TERMS = 100;
const MAX_TERM_CHARS = 80;
export const MAX_TABLES_CHARS = 8000;

export const DIAGRAM_TYPES = ['flow', 'comparison', 'mindmap'] as const;
export type DiagramType = (typeof DIAGRAM_TYPES)[number];

const wholeNumber = v.pipe(v.number(), v.safeInteger());
const languageTag = v.pipe(v.string(), v.regex(/^[a-z]{2,3}(-[a-z0-9]{2,8}){0,3}$/i));
const term = v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_TERM_CHARS));

export const glossaryEntrySchema = v.object({ term, translation: term });
export type GlossaryEntry = v.InferOutput<typeof glossaryEntrySchema>;

/** What each feature takes in `params`, beside `job`. Every field has a default. */
export const aiParamsSchemas = {
  translate: v.object({
    sourceLang: v.optional(v.union([v.literal('auto'), languageTag]), 'auto'),
    targetLang: v.optional(languageTag, 'en'),
    formality: v.optional(v.picklist(['formal', 'informal']), 'formal'),
    /** Whether the text is written in the markup that `markup.ts` describes. */
    markup: v.optional(v.boolean(), false),
    /** Defined terms from anywhere in the job, whose translations this chunk's answer is to fix. */
    terms: v.optional(v.pipe(v.array(term), v.maxLength(MAX_GLOSSARY_TERMS)), []),
    /** The translations that earlier chunks have fixed. */
    glossary: v.optional(v.pipe(v.array(glossaryEntrySchema), v.maxLength(MAX_GLOSSARY_TERMS)), []),
  }),
  slides: v.object({
    pages: v.optional(v.pipe(wholeNumber, v.minValue(MIN_SLIDES), v.maxValue(MAX_SLIDES)), 8),
    /** For a topic that shows no language of its own, such as a product's name. */
    language: v.optional(languageTag, 'en'),
  }),
  diagram: v.object({
    type: v.optional(
      v.pipe(
        v.string(),
        v.transform((type) => type.toLowerCase().replace(/[ _-]/g, '')),
        v.picklist(DIAGRAM_TYPES),
      ),
      'flow',
    ),
  }),
  polish: v.object({}),
  check: v.object({
    /** The language in which findings are explained. */
    language: v.optional(languageTag, 'en'),
    /** The tables that the text speaks of: each a caption, then a line for each row, with " | " between cells. */
    tables: v.optional(
      v.pipe(
        v.array(v.pipe(v.string(), v.nonEmpty())),
        v.check((tables) => tables.join('').length <= MAX_TABLES_CHARS),
      ),
      [],
    ),
  }),
};
export type AiParamsInput<Feature extends AiFeature> = v.InferInput<(typeof aiParamsSchemas)[Feature]>;
export type AiParams<Feature extends AiFeature> = v.InferOutput<(typeof aiParamsSchemas)[Feature]>;

export const jobIdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

const jobClaimSchema = v.pipe(
  v.object({
    id: jobIdSchema,
    /** From 0: which of the job's chunks this request carries. */
    chunk: v.optional(v.pipe(wholeNumber, v.minValue(0)), 0),
    chunks: v.optional(wholeNumber, 1),
    /** What the whole job costs. Left out, it is what this request's text costs. */
    units: v.optional(v.pipe(wholeNumber, v.minValue(1))),
  }),
  v.check(({ chunk, chunks }) => chunk < chunks),
);

/** The body of `POST /ai/{feature}`. */
export const aiRequestSchema = v.object({
  installId: v.string(),
  consentVersion: v.nullish(v.number()),
  /** A line for each paragraph. For slides, the topic. */
  text: v.pipe(v.string(), v.maxLength(MAX_CHUNK_CHARS), v.regex(/\S/)),
  params: v.optional(v.looseObject({ job: v.optional(jobClaimSchema) }), {}),
});
export type AiRequest = v.InferOutput<typeof aiRequestSchema>;
