/** All of the engines' modules lie in one asset, so that the many small ones cross the channel together. */
export const MODULE_FILE = 'modules.js';

/** Where each module lies in it, by name. */
export type ModulePlaces = Record<string, [offset: number, length: number]>;
