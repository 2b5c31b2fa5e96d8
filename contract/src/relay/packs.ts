import * as v from 'valibot';

/** A pack has a model, a shortlist, and either one shared vocabulary or one for each language. */
const PACK_FILE_ROLES = ['model', 'shortlist', 'vocab', 'sourceVocab', 'targetVocab'] as const;
export type PackFileRole = (typeof PACK_FILE_ROLES)[number];

/** Files are gzipped, as Mozilla publishes them. The size and the hash are of those bytes, as served. */
const packFileSchema = v.object({
  role: v.picklist(PACK_FILE_ROLES),
  /** On the relay, which answers `Range` requests. The path names the hash, so its bytes never change. */
  path: v.pipe(v.string(), v.regex(/^\/packs\/files\/[0-9a-f]{64}\.gz$/)),
  sizeBytes: v.number(),
  sha256: v.string(),
});
export type PackFile = v.InferOutput<typeof packFileSchema>;

/** One direction of translation. Languages are BCP 47 tags, like "de" and "zh-Hant". */
export const packSchema = v.object({
  source: v.string(),
  target: v.string(),
  sizeBytes: v.number(),
  files: v.array(packFileSchema),
});
export type Pack = v.InferOutput<typeof packSchema>;

/** The reply to `GET /packs`. Neither it nor the files need an install id. */
export const packCatalogueSchema = v.object({ packs: v.array(packSchema) });
export type PackCatalogue = v.InferOutput<typeof packCatalogueSchema>;
