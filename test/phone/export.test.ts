import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../temp-folder';
import { APP_FOLDER, inApp } from './expo';

const HERMES_MAGIC = 'c61fbc03c103191f';

const out = tempFolder();
const readJson = (...file: string[]) => JSON.parse(readFileSync(path.join(...file), 'utf8'));

jest.setTimeout(15 * 60_000);

beforeAll(
  () => void inApp('expo', 'export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', out),
);

describe.each(['ios', 'android'])('the %s export', (platform) => {
  const exported = () => readJson(out, 'metadata.json').fileMetadata[platform];
  const sources = (): string[] => readJson(out, `${exported().bundle}.map`).sources;

  test('is Hermes bytecode', () => {
    expect(readFileSync(path.join(out, exported().bundle)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the phone’s own services', () => {
    expect(sources()).toContainEqual(expect.stringContaining('app/src/phone/services.ts'));
  });

  test('holds no stand-in, and none of the engine’s code', () => {
    const foreign =
      /^\/?(dev|test|engine|relay)\/|node_modules\/(react-native-web|tesseract|idb-keyval|pdfjs-dist)\b(?!view)/;

    expect(sources().filter((source) => foreign.test(source))).toEqual([]);
  });

  test('holds every asset of the engine', () => {
    const built = path.join(APP_FOLDER, 'assets/engine');
    const exportedHashes = new Set(exported().assets.map((asset) => path.basename(asset.path)));
    const hashOf = (file: string) =>
      createHash('md5')
        .update(readFileSync(path.join(built, file)))
        .digest('hex');

    const missing = Object.values(readJson(built, 'manifest.json').assets).filter(
      ({ file }) => !exportedHashes.has(hashOf(file)),
    );

    expect(missing).toEqual([]);
  });
});
