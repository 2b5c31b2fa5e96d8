import { inputFile, type OutputFolder } from '@folio/contract/engine/files';
import { translateEngine, type PackFiles } from '@folio/contract/engine/translate';
import { FolioError } from '@folio/contract/errors';
import { packsFor } from '@folio/contract/text/languages';
import type { PackSource } from '../../../relay/src/packs/folder';
import { packsInFolder } from '../../../relay/src/packs/local';
import { writeFile } from 'node:fs/promises';
import * as v from 'valibot';
import { verb } from '../verb';

/** Puts a pack's files where a call can read them, gzipped as the app stores them. */
export function storePack({ source, target, files }: PackSource, out: OutputFolder): Promise<PackFiles> {
  return Promise.all(
    files.map(async ({ role, readGzipped }) => {
      const path = `${out.path}/${source}-${target}-${role}.gz`;
      await writeFile(path, await readGzipped());
      return { role, file: inputFile(path) };
    }),
  );
}

export const translate = verb(
  {
    sourceLang: v.optional(v.string(), 'auto'),
    targetLang: v.string(),
    sideBySide: v.optional(v.boolean(), false),
    pack: v.string(),
  },
  async ({ sourceLang, targetLang, sideBySide, pack }, { file, out, call }) => {
    const source =
      sourceLang === 'auto' ? await call(translateEngine, 'detectLanguage', { file, out }) : sourceLang;
    if (source === null) throw new FolioError('nothingToTranslate', 'The text does not tell its language.');
    const languages = {
      source: new Intl.Locale(source).language,
      target: new Intl.Locale(targetLang).language,
    };
    const route = packsFor(languages, await packsInFolder(pack));
    if (!route) throw new FolioError('noSuchPack', `${pack} has no pack from ${source} to ${targetLang}.`);

    const packs = await Promise.all(route.map((leg) => storePack(leg, out)));
    const result = await call(translateEngine, 'translate', { file, languages, packs, sideBySide, out });
    return { files: [result.file.path], untranslated: result.pairs.flatMap((pair) => pair.untranslated) };
  },
);
