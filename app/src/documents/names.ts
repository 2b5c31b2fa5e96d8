import { isExtension } from '@folio/contract/formats';
import type { Document } from './document';

export const MAX_NAME_LENGTH = 120;

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_BYTES = 240;

const OTHER_EXTENSIONS = ['jpeg', 'heic', 'heif', 'avif', 'doc', 'xls', 'ppt', 'bin', 'dat'];

/** "Offer 1.2.pdf" gives "Offer 1.2", and "Offer 1.2" stays as it is. */
export function nameWithoutExtension(fileName: string): string {
  const dot = fileName.lastIndexOf('.');
  const ending = fileName.slice(dot + 1).toLowerCase();
  const hasExtension = dot > 0 && (isExtension(ending) || OTHER_EXTENSIONS.includes(ending));
  return (hasExtension ? fileName.slice(0, dot) : fileName).normalize('NFC').trim();
}

/** "Offer (edited)", then "Offer (edited 2)", whether the source is the original or such a copy. */
export function nameOfCopy(sourceName: string, label: string, takenNames: Iterable<string>): string {
  const [, stem = '', sourceLabel] = /^(.*) \((.*?)(?: \d+)?\)$/.exec(sourceName) ?? [];
  const base = sourceLabel === label ? stem : sourceName;
  const taken = new Set(takenNames);
  let name = `${base} (${label})`;
  for (let count = 2; taken.has(name); count++) name = `${base} (${label} ${count})`;
  return name;
}

function utf8Length(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter((limit) => code >= limit).length;
}

/** The name under which a Document leaves the app. It is one that every system accepts. */
export function fileNameOf({ name, extension }: Pick<Document, 'name' | 'extension'>): string {
  const plain = name.replace(/[\\/:*?"<>|\p{Cc}\p{Cs}\u202a-\u202e]/gu, '_').replace(/^[.\s]+/, '');
  let bytes = 0;
  const fitting = [...plain].filter((character) => (bytes += utf8Length(character)) <= MAX_FILE_NAME_BYTES);
  return `${fitting.join('').trim() || '_'}.${extension}`;
}

/** Like "Mietvertrag 2027-01-07". A date in this order sorts, and holds nothing that a file name can't. */
export function datedName(heading: string, date: Date): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${heading} ${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}
