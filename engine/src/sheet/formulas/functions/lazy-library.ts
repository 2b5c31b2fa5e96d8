// The only way to the library. It is 2 MB of code, which most workbooks never need.
import type * as Library from './library';

let library: typeof Library | undefined;

export async function loadLibrary(): Promise<void> {
  library ??= await import('./library');
}

export function loadedLibrary(): typeof Library {
  if (!library) throw new Error('The library of functions has not been loaded.');
  return library;
}
