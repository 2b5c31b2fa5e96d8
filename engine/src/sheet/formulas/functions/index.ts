import { AGGREGATES } from './aggregates';
import { CONDITIONAL } from './conditional';
import type { SheetFunction } from './function';
import { LAMBDA_HELPERS } from './lambdas';
import type * as Library from './library';
import { LOGIC } from './logic';
import { LOOKUPS } from './lookups';
import { NUMBERS } from './numbers';
import { REFERENCES } from './references';
import { SUBTOTALS } from './subtotals';
import { TEXT } from './text';

/** Those that work on references, choose among their arguments, follow the locale, or have to be quick. */
const OWN = new Map(
  Object.entries({
    ...AGGREGATES,
    ...CONDITIONAL,
    ...LAMBDA_HELPERS,
    ...LOGIC,
    ...LOOKUPS,
    ...NUMBERS,
    ...REFERENCES,
    ...SUBTOTALS,
    ...TEXT,
  }),
);

let library: typeof Library | undefined;

/** All other functions are 2 MB of code, which most workbooks never need. */
export async function loadLibrary(): Promise<void> {
  library ??= await import('./library');
}

function loadedLibrary(): typeof Library {
  if (!library) throw new Error('The library of functions has not been loaded.');
  return library;
}

export function isOwnFunction(name: string): boolean {
  return OWN.has(name);
}

/** `name` is in English capitals, without a prefix. */
export function functionNamed(name: string): SheetFunction | undefined {
  return OWN.get(name) ?? loadedLibrary().libraryFunction(name);
}

export function takesArgumentCount(name: string, count: number): boolean {
  return loadedLibrary().takesArgumentCount(name, count);
}
