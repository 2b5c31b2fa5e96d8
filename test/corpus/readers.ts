// Programs that are not ours, to check what we write.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../temp-folder';
import { CORPUS_DIR } from './corpus';

export function run(program: string, ...args: string[]) {
  const { status, stdout, stderr, error } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: 1 << 28,
  });
  if (error) throw new Error(`${program} could not be run: ${error.message}`);
  return { status, stdout, stderr };
}

/** A PDF's text as Poppler reads it. */
export const popplerText = (file: string, password = '') =>
  run('pdftotext', '-upw', password, file, '-').stdout;

/** Converts files of different names with one start of LibreOffice. One that it can't open has no result. */
export function libreOffice(files: string[], format: string) {
  const out = tempFolder();
  run(
    'soffice',
    `-env:UserInstallation=file://${tempFolder()}`,
    '--headless',
    '--convert-to',
    format,
    '--outdir',
    out,
    ...files,
  );
  const results = files.map((file) => path.join(out, `${path.parse(file).name}.${format.split(':')[0]}`));
  return results.map((result) => (existsSync(result) ? result : undefined));
}

/** What could make Office offer to repair a file, and is not already so in `original`. */
export function ooxmlFaults(file: string, original?: string) {
  const checker = process.env.OOXML_CHECK ?? path.join(CORPUS_DIR, '../tools/ooxml-check');
  const { status, stdout, stderr } = run(checker, ...(original ? ['--against', original] : []), file);
  return status === 0 ? [] : (stdout + stderr).trim().split('\n');
}

/** The share of the words of `expected` that `actual` has too. */
export function shareOfWords(expected: string, actual: string) {
  const words = (text: string) =>
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const found = new Set(words(actual));
  const wanted = words(expected);
  return wanted.length === 0 ? 1 : wanted.filter((word) => found.has(word)).length / wanted.length;
}
