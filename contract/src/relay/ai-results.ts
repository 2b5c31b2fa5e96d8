import * as v from 'valibot';
import { glossaryEntrySchema, type AiFeature } from './ai-requests';

export const MAX_DIAGRAM_NODES = 40;
export const MAX_COMPARED_OPTIONS = 6;
export const MAX_BULLETS = 6;
/** The most that any one title, bullet, label or cell holds. */
export const MAX_LABEL_CHARS = 200;

const label = v.pipe(v.string(), v.maxLength(MAX_LABEL_CHARS));

const slideSchema = v.object({
  layout: v.optional(v.picklist(['title', 'section', 'bullets', 'twoColumn', 'closing']), 'bullets'),
  title: label,
  /** Filled only in the title, section and closing layouts. */
  subtitle: v.optional(label, ''),
  /** Filled only in the bullets and closing layouts. */
  bullets: v.optional(v.array(label), []),
  /** Exactly two in the two-column layout, and otherwise none. */
  columns: v.optional(v.array(v.object({ heading: label, bullets: v.array(label) })), []),
});
export type OutlineSlide = v.InferOutput<typeof slideSchema>;

/** Ids are unique, and every edge joins two of the nodes. A mind map is a tree whose root comes first. */
export const graphSchema = v.object({
  nodes: v.array(
    v.object({
      id: v.string(),
      label,
      shape: v.optional(v.picklist(['step', 'decision', 'terminal']), 'step'),
    }),
  ),
  edges: v.array(v.object({ from: v.string(), to: v.string(), label: v.optional(label, '') })),
});
export type Graph = v.InferOutput<typeof graphSchema>;

/** Every row has one cell for each option. */
export const comparisonSchema = v.object({
  options: v.array(label),
  rows: v.array(v.object({ criterion: label, cells: v.array(label) })),
});
export type Comparison = v.InferOutput<typeof comparisonSchema>;

export const findingSchema = v.object({
  type: v.picklist(['headingNumber', 'figureNumber', 'source', 'numberMismatch']),
  /** From 0: the line of the request's text that holds `quote`, letter for letter. */
  paragraph: v.number(),
  quote: v.string(),
  message: v.string(),
});
export type ModelFinding = v.InferOutput<typeof findingSchema>;

/** What each feature gives as `result`. `paragraphs` has one entry for each line of the request's text. */
export const aiResultSchemas = {
  translate: v.object({ paragraphs: v.array(v.string()), glossary: v.array(glossaryEntrySchema) }),
  slides: v.object({ slides: v.array(slideSchema) }),
  diagram: v.variant('type', [
    v.object({ type: v.literal('flow'), ...graphSchema.entries }),
    v.object({ type: v.literal('mindmap'), ...graphSchema.entries }),
    v.object({ type: v.literal('comparison'), ...comparisonSchema.entries }),
  ]),
  polish: v.object({ paragraphs: v.array(v.string()) }),
  check: v.object({ findings: v.array(findingSchema) }),
};
export type AiResult<Feature extends AiFeature> = v.InferOutput<(typeof aiResultSchemas)[Feature]>;

const usageSchema = v.object({ used: v.number(), limit: v.number() });
export type Usage = v.InferOutput<typeof usageSchema>;

/** The reply to `POST /ai/{feature}`. */
export const aiReplySchema = v.object({ result: v.unknown(), usage: usageSchema });
