import { FolioError } from '@folio/contract/errors';
import { maxChunksOf, type AiFeature, type AiParamsInput } from '@folio/contract/relay/ai-requests';
import { splitIntoChunks, type Chunk } from '@folio/contract/relay/chunks';
import { sizeOf, unitsOf } from '@folio/contract/relay/cost';

/** All that would leave the phone, and what it would use of the month's quota. It is plain data. */
export interface AiJob<Feature extends AiFeature = AiFeature> {
  feature: Feature;
  chunks: (Chunk & { params: object })[];
  cost: number;
}

/** Sends nothing. For slides and diagrams, the topic or the text is the one paragraph. */
export function planAiJob<Feature extends AiFeature>(
  feature: Feature,
  paragraphs: readonly string[],
  paramsFor?: (chunk: Chunk) => AiParamsInput<Feature>,
): AiJob<Feature> {
  const chunks: AiJob['chunks'] = splitIntoChunks(paragraphs).map((chunk) => ({
    ...chunk,
    params: paramsFor?.(chunk) ?? {},
  }));
  const sizes = chunks.map(({ text, params }) => sizeOf(text, 'markup' in params && params.markup === true));
  return { feature, chunks, cost: chunks.length === 0 ? 0 : unitsOf(feature, sizes) };
}

export function requireSendable({ feature, chunks }: AiJob): void {
  if (chunks.length === 0) throw new FolioError('noTextForAi');
  if (chunks.length > maxChunksOf(feature)) throw new FolioError('tooMuchTextForAi');
}
