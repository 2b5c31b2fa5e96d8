import type { PackFileRole } from '@folio/contract/relay/packs';
import * as v from 'valibot';
import type { PackSource } from './folder';

export const MOZILLA_REGISTRY =
  'https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json';

/** What Firefox itself ships to phones. The registry also lists trials, and larger models for desktops. */
const RELEASED_FOR_PHONES: unknown[] = ['Release', 'Release Android'];

const ROLES: Record<string, PackFileRole> = {
  model: 'model',
  lexicalShortlist: 'shortlist',
  vocab: 'vocab',
  srcVocab: 'sourceVocab',
  trgVocab: 'targetVocab',
};

const modelSchema = v.object({
  releaseStatus: v.nullish(v.string()),
  sourceLanguage: v.string(),
  targetLanguage: v.string(),
  files: v.record(v.string(), v.object({ path: v.string(), uncompressedHash: v.optional(v.string()) })),
});
const registrySchema = v.object({ baseUrl: v.string(), models: v.record(v.string(), v.array(modelSchema)) });

/** The released packs between English and each of the languages, or all of them for "all". */
export async function packsInRegistry(url: string, languages: string[]): Promise<PackSource[]> {
  const { baseUrl, models } = v.parse(registrySchema, await (await download(url)).json());
  const packs = Object.values(models)
    .flatMap(
      (versions) => versions.find(({ releaseStatus }) => RELEASED_FOR_PHONES.includes(releaseStatus)) ?? [],
    )
    .map((model) => asPack(model, baseUrl));
  if (languages.includes('all')) return packs;

  // Every pack has English on one side, so naming it adds nothing.
  const wanted = languages.map((language) => asTag(language).toLowerCase()).filter((tag) => tag !== 'en');
  return wanted.flatMap((tag) => {
    const found = packs.filter(({ source, target }) =>
      [source.toLowerCase(), target.toLowerCase()].includes(tag),
    );
    if (found.length === 0)
      throw new Error(`"${tag}" is neither a folder nor a language with a released pack`);
    return found;
  });
}

function asPack(model: v.InferOutput<typeof modelSchema>, baseUrl: string): PackSource {
  const files = Object.entries(ROLES).flatMap(([key, role]) => {
    const file = model.files[key];
    if (!file) return [];
    const readGzipped = async (): Promise<Buffer> =>
      Buffer.from(await (await download(`${baseUrl}/${file.path}`)).arrayBuffer());
    return { role, name: file.path, unpackedHash: file.uncompressedHash, readGzipped };
  });
  return { source: asTag(model.sourceLanguage), target: asTag(model.targetLanguage), files };
}

/** The registry writes "zh_hant" for "zh-Hant". */
function asTag(language: string): string {
  return language.replace(/_(\w)/, (_match, initial: string) => `-${initial.toUpperCase()}`);
}

async function download(url: string): Promise<Response> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return response;
}
