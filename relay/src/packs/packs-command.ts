import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { addPack } from './folder';
import { packsInFolder } from './local';
import { MOZILLA_REGISTRY, packsInRegistry } from './registry';

const USAGE = `Usage:
  npm run packs -- de fr     mirrors these languages, to and from English
  npm run packs -- all       mirrors every released pack
  npm run packs -- <folder>  adds the packs in a local folder
  --registry <address>       reads another copy of Mozilla's registry`;

/** The operator's command. It reports each pack as it arrives in `packsFolder`. */
export async function packsCommand(
  packsFolder: string,
  args: string[],
  report: (line: string) => void,
): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { registry: { type: 'string', default: MOZILLA_REGISTRY } },
  });
  const folders = positionals.filter((name) => statSync(name, { throwIfNoEntry: false })?.isDirectory());
  const languages = positionals.filter((name) => !folders.includes(name));

  const packs = (await Promise.all(folders.map(packsInFolder))).flat();
  if (languages.length > 0) packs.push(...(await packsInRegistry(values.registry, languages)));
  if (packs.length === 0) throw new Error(USAGE);

  for (const pack of packs) {
    const { source, target, sizeBytes } = await addPack(packsFolder, pack);
    report(`${source} to ${target}: ${(sizeBytes / 1e6).toFixed(1)} MB`);
  }
}
