import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { listenOnLoopback } from '../../../test/relay/loopback';
import { packsCommand } from './packs-command';
import { packRoutes } from './routes';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** A registry entry. Each file's content is its own path. */
function model(sourceLanguage, targetLanguage, releaseStatus = 'Release', vocabularies = ['vocab']) {
  const file = (name) => ({
    path: `${sourceLanguage}-${targetLanguage}/${encodeURI(releaseStatus)}/${name}`,
  });
  const files = Object.fromEntries([...vocabularies, 'lexicalShortlist'].map((name) => [name, file(name)]));
  files.model = { ...file('model'), uncompressedHash: sha256(file('model').path) };
  return { sourceLanguage, targetLanguage, releaseStatus, files };
}

const MODELS = {
  'de-en': [model('de', 'en', 'Release Desktop'), model('de', 'en', 'Release Android')],
  'en-de': [model('en', 'de')],
  'en-zh_hant': [model('en', 'zh_hant', 'Release', ['srcVocab', 'trgVocab'])],
  'nn-en': [model('nn', 'en', 'Nightly')],
};

let folder, baseUrl, damaged;
const registry = createServer(({ url }, response) => {
  if (url === '/models.json') response.end(JSON.stringify({ baseUrl, models: MODELS }));
  else response.end(damaged[url] ?? gzipSync(url.slice(1)));
});

beforeAll(async () => (baseUrl = `http://127.0.0.1:${await listenOnLoopback(registry)}`));
afterAll(() => registry.close().closeAllConnections());
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'folio-packs-'));
  damaged = {};
});
afterEach(() => rmSync(folder, { recursive: true }));

const mirror = (...args) => packsCommand(folder, [...args, '--registry', `${baseUrl}/models.json`], () => {});
const get = (url, headers?) => packRoutes(folder).request(url, { headers });
const bytesAt = async (url, headers?) => Buffer.from(await (await get(url, headers)).arrayBuffer());
const listedPacks = async () => (await (await get('/packs')).json()).packs;
const listedPairs = async () => (await listedPacks()).map(({ source, target }) => `${source}>${target}`);

function localFolder(...names) {
  const local = path.join(folder, 'local');
  mkdirSync(local);
  for (const name of names)
    writeFileSync(path.join(local, name), name.endsWith('.gz') ? gzipSync(name) : name);
  return local;
}

test('the catalogue is empty before anything is mirrored', async () => {
  expect(await listedPacks()).toEqual([]);
});

test('a language is mirrored in both directions, and only once', async () => {
  await mirror('de');
  await mirror('DE');

  expect(await listedPairs()).toEqual(['de>en', 'en>de']);
});

test('"all" mirrors every released pack', async () => {
  await mirror('all');

  expect(await listedPairs()).toEqual(['de>en', 'en>de', 'en>zh-Hant']);
});

test('the model for phones is chosen over the one for desktops', async () => {
  await mirror('de');

  const [{ files }] = await listedPacks();
  expect(gunzipSync(await bytesAt(files[0].path)).toString()).toContain('Android');
});

test('every file is served with the size and the hash that the catalogue gives', async () => {
  await mirror('zh-Hant');

  const [{ files }] = await listedPacks();
  const served = await Promise.all(files.map((file) => bytesAt(file.path)));
  expect(files.map(({ role }) => role)).toEqual(['model', 'shortlist', 'sourceVocab', 'targetVocab']);
  expect(files).toMatchObject(served.map((bytes) => ({ sizeBytes: bytes.length, sha256: sha256(bytes) })));
});

test('a download can resume with a range', async () => {
  await mirror('de');
  const url = (await listedPacks())[0].files[0].path;

  expect(await bytesAt(url, { Range: 'bytes=10-' })).toEqual((await bytesAt(url)).subarray(10));
});

test('nothing but pack files is served', async () => {
  await mirror('de');

  expect((await get('/packs/files/..%2Fcatalogue.json')).status).toBe(404);
});

test.each([
  ['a model with another hash', '/en-de/Release/model', gzipSync('other'), "registry's hash"],
  ['a vocabulary that is cut short', '/en-de/Release/vocab', gzipSync('vocab').subarray(0, 15), 'damaged'],
])('a pack with %s is not listed', async (_what, url, bytes, complaint) => {
  damaged[url] = bytes;

  await expect(mirror('de')).rejects.toThrow(complaint);
  expect(await listedPairs()).toEqual(['de>en']);
});

test('a language with no released pack is named', async () => {
  await expect(mirror('de', 'nn')).rejects.toThrow('"nn"');
});

test('a local folder is taken, gzipped or not', async () => {
  await mirror(
    localFolder('model.ende.intgemm.alphas.bin.gz', 'lex.50.50.ende.s2t.bin', 'vocab.deen.spm.gz'),
  );

  expect(await listedPairs()).toEqual(['en>de']);
});

test('a local folder that lacks a file says so', async () => {
  await expect(mirror(localFolder('model.deen.intgemm.alphas.bin'))).rejects.toThrow('lex and vocab');
});
