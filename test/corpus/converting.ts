import { tempFolder } from '../temp-folder';
import { engine, type CorpusFile } from './corpus';

/** The files that are converted come back with their `result`, and the others with their `error`. */
export async function convertAll(files: Pick<CorpusFile, 'name' | 'path' | 'password'>[], to: string) {
  const out = tempFolder();
  const converted = [];
  const failed = [];
  for (const file of files) {
    const reply = await engine({ do: 'convert', files: [file.path], password: file.password, to, out });
    if (reply.ok) converted.push({ ...file, result: reply.files![0] });
    else failed.push({ name: file.name, error: reply.error });
  }
  return { converted, failed };
}

/** All files take too long for every run. `CORPUS_ALL=1` takes them nevertheless. */
export const everyNth = <T>(files: T[], step: number) =>
  files.filter((_, index) => process.env.CORPUS_ALL || index % step === 0);

const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
export const spacedOut = (text: string) => text.replace(/[\u3040-\u9fff]/g, ' $& ');

export function report(what: string, shares: { name: string; share: number }[]) {
  const percent = (share: number) => `${(100 * share).toFixed(1)}%`;
  const lowest = shares.toSorted((a, b) => a.share - b.share).slice(0, 12);
  const overall = mean(shares.map(({ share }) => share));
  console.info(
    [
      `${what}: ${percent(overall)} of ${shares.length}`,
      ...lowest.map(({ name, share }) => `${percent(share)} ${name}`),
    ].join('\n'),
  );
  return overall;
}
