import { AGGREGATES } from './aggregates';
import { CONDITIONAL } from './conditional';
import { DATABASES } from './databases';
import type { SheetFunction } from './function';
import { LAMBDA_HELPERS } from './lambdas';
import { loadedLibrary } from './lazy-library';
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
    ...DATABASES,
    ...LAMBDA_HELPERS,
    ...LOGIC,
    ...LOOKUPS,
    ...NUMBERS,
    ...REFERENCES,
    ...SUBTOTALS,
    ...TEXT,
  }),
);

/** SUBTOTAL, AGGREGATE and the database functions are ours, but hand their rarer kinds on to the library. */
export function worksWithoutLibrary(name: string): boolean {
  return OWN.has(name) && !(name in SUBTOTALS) && !(name in DATABASES);
}

/** `name` is in English capitals, without a prefix. */
export function functionNamed(name: string): SheetFunction | undefined {
  return OWN.get(name) ?? loadedLibrary().libraryFunction(name);
}
