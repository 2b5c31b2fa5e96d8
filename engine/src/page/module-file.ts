/** All of the engines' modules lie in one asset, so that the many small ones cross the channel together. */
export const MODULE_FILE = 'modules';

/** The build gives modules addresses like "folio:/chunks/pdf-X7.js". */
export const MODULE_ORIGIN = 'folio:/';

/** Where each module lies in it, gzipped, and how many bytes at the start of its code are imports. */
export type ModulePlaces = Record<string, [offset: number, length: number, importsLength: number]>;
