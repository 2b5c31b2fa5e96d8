import { copyFileSync, mkdirSync, renameSync, statSync } from 'node:fs';
import path from 'node:path';

const PACKAGES = path.join(__dirname, '../../node_modules');

/** Expo serves `public/` as it is. */
const FOLDER = path.join(__dirname, '../public/stand-ins');

const FILES = [
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js',
  '@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.wasm',
  '@tesseract.js-data/deu/4.0.0_best_int/deu.traineddata.gz',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
];

/** Gathers the files that the stand-ins' libraries load by themselves into one folder, and returns it. */
export function gatherStandInFiles(): string {
  mkdirSync(FOLDER, { recursive: true });
  for (const file of FILES) {
    const [source, target] = [path.join(PACKAGES, file), path.join(FOLDER, path.basename(file))];
    if (statSync(target, { throwIfNoEntry: false })?.size === statSync(source).size) continue;
    // Tests run side by side, and none may see half a file.
    copyFileSync(source, `${target}.${process.pid}`);
    renameSync(`${target}.${process.pid}`, target);
  }
  return FOLDER;
}
