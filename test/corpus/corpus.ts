import { EngineCommand } from '@folio/dev/engine-command/command';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../temp-folder';

if (!process.env.CORPUS_DIR || !existsSync(process.env.CORPUS_DIR)) {
  throw new Error('Set CORPUS_DIR to the folder of real documents. See docs/testing.md.');
}

export const CORPUS_DIR = path.resolve(process.env.CORPUS_DIR);

export interface CorpusFile {
  name: string;
  path: string;
  password?: string;
  /** The file's row in SOURCES.tsv, by column. */
  facts: Record<string, string>;
}

/** The files that a folder's SOURCES.tsv lists. */
export function corpus(folder: 'pdf' | 'docx' | 'xlsx' | 'pptx' | 'photos'): CorpusFile[] {
  const lines = readFileSync(path.join(CORPUS_DIR, folder, 'SOURCES.tsv'), 'utf8')
    .split(/\r?\n/)
    .filter(Boolean);
  const [columns, ...rows] = lines.map((line) => line.split('\t'));
  return rows.map((row) => {
    const facts = Object.fromEntries(columns.map((column, index) => [column, row[index] ?? '']));
    return {
      name: facts.file,
      path: path.join(CORPUS_DIR, folder, facts.file),
      password: facts.password || undefined,
      facts,
    };
  });
}

let command: Promise<EngineCommand> | undefined;

afterAll(async () => (await command)?.stop());

/** Sends one request to the engine command. Its files land in a new folder, unless `out` names one. */
export async function engine(request: Record<string, unknown>) {
  return (await (command ??= EngineCommand.start())).run({ out: tempFolder(), ...request });
}
