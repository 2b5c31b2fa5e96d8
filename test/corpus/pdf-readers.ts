// What qpdf and Poppler make of a PDF.
import { execFileSync } from 'node:child_process';
import { run } from './readers';

export interface PdfFile {
  path: string;
  password?: string;
}

export interface GreyPage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const WORD_LEVEL = 5;

/** 0 is sound, 1 has warnings and 2 has errors. */
export function qpdfSeverity({ path, password = '' }: PdfFile) {
  const { status } = run('qpdf', `--password=${password}`, '--check', path);
  return { 0: 0, 3: 1 }[status ?? 2] ?? 2;
}

export function qpdfJson({ path, password = '' }: PdfFile, key: string) {
  return JSON.parse(run('qpdf', `--password=${password}`, '--json', `--json-key=${key}`, path).stdout)[key];
}

/** The pages as Poppler shows them. */
export function popplerPages({ path, password = '' }: PdfFile, { dpi = 24, lastPage = 0 } = {}) {
  const options = ['-q', '-gray', '-cropbox', '-r', String(dpi), '-l', String(lastPage)];
  let rest = execFileSync('pdftoppm', [...options, '-upw', password, '-opw', password, path], {
    maxBuffer: 1 << 30,
  });
  const pages: GreyPage[] = [];
  while (rest.length > 0) {
    const [header, width, height] = /^P5\s(\d+) (\d+)\s255\s/.exec(rest.toString('latin1', 0, 32))!;
    const end = header.length + Number(width) * Number(height);
    pages.push({ width: Number(width), height: Number(height), pixels: rest.subarray(header.length, end) });
    rest = rest.subarray(end);
  }
  return pages;
}

/** The mean difference of two pages' pixels, from 0 to 255. */
export function difference(one: GreyPage, other: GreyPage | undefined) {
  if (one.width !== other?.width || one.height !== other.height) return 255;
  return (
    one.pixels.reduce((sum, grey, index) => sum + Math.abs(grey - other.pixels[index]), 0) / one.pixels.length
  );
}

/** The box around the pixels that differ, as shares of the page. */
export function changedPart(before: GreyPage, after: GreyPage) {
  const box = { left: 1, top: 1, right: 0, bottom: 0 };
  before.pixels.forEach((grey, index) => {
    if (Math.abs(grey - after.pixels[index]) < 24) return;
    const [x, y] = [
      ((index % before.width) + 0.5) / before.width,
      (Math.floor(index / before.width) + 0.5) / before.height,
    ];
    Object.assign(box, {
      left: Math.min(box.left, x),
      top: Math.min(box.top, y),
      right: Math.max(box.right, x),
      bottom: y,
    });
  });
  return box;
}

/** The words of the first page, each with its middle in points. */
export function popplerWords({ path, password = '' }: PdfFile) {
  const { stdout } = run(
    'pdftotext',
    '-tsv',
    '-cropbox',
    '-l',
    '1',
    '-upw',
    password,
    '-opw',
    password,
    path,
    '-',
  );
  const words = stdout
    .split('\n')
    .filter((row) => row.startsWith(`${WORD_LEVEL}\t`))
    .map((row) => row.split('\t'));
  return words.map((columns) => {
    const [left, top, width, height] = columns.slice(6, 10).map(Number);
    return { text: columns[11], x: left + width / 2, y: top + height / 2 };
  });
}
