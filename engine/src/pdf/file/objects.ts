// A PDF as a plain graph. Objects point at each other directly and get their numbers when they are written,
// so pages and fields of several files can be mixed without copying.

/** A JavaScript string is a PDF name, with a character for each byte. Bytes are a PDF string. */
export type PdfValue = null | boolean | number | string | Uint8Array | PdfValue[] | Dict;

type Entries = Record<string, PdfValue | undefined>;

/** A dictionary. Its getters give nothing for an entry of another type, which damaged files are full of. */
export class Dict {
  readonly entries = new Map<string, PdfValue>();

  constructor(entries: Entries = {}) {
    this.assign(entries);
  }

  get(key: string): PdfValue | undefined {
    return this.entries.get(key) ?? undefined;
  }

  /** `undefined` removes the entry. */
  set(key: string, value: PdfValue | undefined): void {
    if (value === undefined) this.entries.delete(key);
    else this.entries.set(key, value);
  }

  assign(entries: Entries): this {
    for (const key in entries) this.set(key, entries[key]);
    return this;
  }

  remove(...keys: string[]): void {
    for (const key of keys) this.entries.delete(key);
  }

  name(key: string): string | undefined {
    const value = this.get(key);
    return typeof value === 'string' ? value : undefined;
  }

  number(key: string): number | undefined {
    const value = this.get(key);
    return typeof value === 'number' ? value : undefined;
  }

  dict(key: string): Dict | undefined {
    const value = this.get(key);
    return isDict(value) ? value : undefined;
  }

  stream(key: string): Stream | undefined {
    const value = this.get(key);
    return isStream(value) ? value : undefined;
  }

  /** An array's items. Many entries may hold one item in place of an array, which gives a list of one. */
  list(key: string): PdfValue[] {
    const value = this.get(key) ?? [];
    return Array.isArray(value) ? value : [value];
  }

  dicts(key: string): Dict[] {
    return this.list(key).filter(isDict);
  }

  numbers(key: string): number[] {
    return this.list(key).filter((item) => typeof item === 'number');
  }

  /** A direct dictionary with the same entries, to change where the original may be shared. */
  copy(): Dict {
    const copy = new Dict();
    for (const [key, value] of this.entries) copy.entries.set(key, value);
    return copy;
  }
}

/** `data` is encoded as the Filter entry says. Without one, it is compressed when it is written. */
export class Stream extends Dict {
  constructor(
    public data: Uint8Array,
    entries?: Entries,
  ) {
    super(entries);
  }
}

export const isDict = (value: unknown): value is Dict => value instanceof Dict;
export const isStream = (value: unknown): value is Stream => value instanceof Stream;
export const isString = (value: unknown): value is Uint8Array => ArrayBuffer.isView(value);

const indirectObjects = new WeakSet<Dict | PdfValue[]>();

/** Marks an object to be written once under a number, as any must be that is pointed at from two places. */
export function indirect<T extends Dict | PdfValue[]>(object: T): T {
  indirectObjects.add(object);
  return object;
}

export function isIndirect(object: Dict | PdfValue[]): boolean {
  return isStream(object) || indirectObjects.has(object);
}

/** A byte for each character, as in names and content streams. */
export function latin1Bytes(text: string): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

export function latin1Text(bytes: Uint8Array, start = 0, end = bytes.length): string {
  let text = '';
  for (let index = start; index < end; index++) text += String.fromCharCode(bytes[index] ?? 0);
  return text;
}

/** A string that people read, in any script (ISO 32000, 7.9.2.2). */
export function textString(text: string): Uint8Array {
  if (/^[\t\n\r -~]*$/.test(text)) return latin1Bytes(text);
  const marked = `\ufeff${text}`;
  const view = new DataView(new ArrayBuffer(2 * marked.length));
  for (let index = 0; index < marked.length; index++) view.setUint16(2 * index, marked.charCodeAt(index));
  return new Uint8Array(view.buffer);
}
