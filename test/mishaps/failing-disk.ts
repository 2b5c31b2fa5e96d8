import type { FileStore } from '@folio/app/src/services/files';
import type { KeyValueStore } from '@folio/app/src/services/key-values';
import { nodeFiles } from '@folio/dev/node/files';
import { existsSync, rmSync, statSync } from 'node:fs';
import { filesIn } from '../app/disk';
import { memoryKeyValues } from '../app/key-values';

/** The app dies before a write or in the middle of it, or the disk fills up in the middle of it. */
export type Mishap = 'death' | 'deathMidway' | 'fullDisk';

interface Write {
  whole: () => Promise<void>;
  /** Absent where the system does all or nothing. */
  half?: () => unknown;
  needsRoom: boolean;
}

const firstHalf = <Items extends string | string[]>(items: Items) =>
  items.slice(0, Math.ceil(items.length / 2)) as Items;

/** The files under `root` and the values in `index`, as one run of the app sees them. */
export function failingDisk(root: string, index: Map<string, string>) {
  const real = { ...nodeFiles(root), ...memoryKeyValues(index) };
  let mishap: Mishap | undefined;
  let writesLeft = Infinity;
  const hasStruck = () => writesLeft < 0;

  async function attempt({ whole, half, needsRoom }: Write) {
    const isSpared = mishap === 'fullDisk' && !needsRoom;
    if (isSpared || writesLeft-- > 0) return whole();
    const isTheFirstStruck = writesLeft === -1;
    if (isTheFirstStruck && mishap !== 'death') await half?.();
    throw new Error(mishap);
  }

  function removeHalf(path: string) {
    if (!statSync(`${root}/${path}`, { throwIfNoEntry: false })?.isDirectory()) return;
    for (const file of firstHalf(filesIn(`${root}/${path}`))) rmSync(`${root}/${path}/${file}`);
  }

  const files: FileStore = {
    ...nodeFiles(root),
    writeText: (path, text) =>
      attempt({
        whole: () => real.writeText(path, text),
        half: () => real.writeText(path, firstHalf(text)),
        needsRoom: true,
      }),
    copy: async (from, to) => files.writeText(to, await real.readText(from)),
    makeFolder: (path) =>
      attempt({ whole: () => real.makeFolder(path), needsRoom: !existsSync(`${root}/${path}`) }),
    remove: (path) =>
      attempt({ whole: () => real.remove(path), half: () => removeHalf(path), needsRoom: false }),
    async move(from, to) {
      // As on iOS, a move onto a file is two steps.
      if (existsSync(`${root}/${to}`)) await files.remove(to);
      await attempt({ whole: () => real.move(from, to), needsRoom: false });
    },
    freeBytes: async () => (mishap === 'fullDisk' && hasStruck() ? 0 : Infinity),
  };

  // SQLite needs room for its journal even to delete.
  const keyValues: KeyValueStore = {
    ...memoryKeyValues(index),
    setItem: (key, value) => attempt({ whole: () => real.setItem(key, value), needsRoom: true }),
    removeItem: (key) => attempt({ whole: () => real.removeItem(key), needsRoom: true }),
  };

  return {
    files,
    keyValues,
    hasStruck,
    /** Lets this many more writes pass. The next one and all after it fail. */
    strikeAfter(writes: number, planned: Mishap) {
      writesLeft = writes;
      mishap = planned;
    },
  };
}
