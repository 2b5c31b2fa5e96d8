import { nodeFiles } from '@folio/test/app/stores';
import { tempFolder } from '@folio/test/temp-folder';
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import type { CallEngine } from '../../engine/calls';
import type { RelayClient } from '../../relay/client';
import type { ByteRange } from '../../services/translation';
import { Storage } from '../../storage/storage';
import { Packs } from './packs';

const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

const MODEL = Buffer.alloc(1_500_000, 'model');
const packOf = (source: string, target: string) => ({
  source,
  target,
  sizeBytes: MODEL.length,
  files: [
    {
      role: 'model' as const,
      path: `/packs/files/${sha256(MODEL)}.gz`,
      sizeBytes: MODEL.length,
      sha256: sha256(MODEL),
    },
  ],
});
const GERMAN = packOf('en', 'de');

const serve = async (_: string, { offset, length }: ByteRange) =>
  MODEL.toString('base64', offset, offset + length);

function phone() {
  const root = tempFolder();
  const downloadRange = jest.fn(serve);
  const isOnline = jest.fn(async () => true);
  const packs = new Packs({
    storage: new Storage(nodeFiles(root), { randomUuid: randomUUID }),
    relay: { ask: async () => ({ packs: [GERMAN, packOf('fr', 'en')] }) } as unknown as RelayClient,
    services: { downloadRange, network: { relayUrl: '', fetch: jest.fn(), isOnline } },
  });
  const hashOf = async (_: unknown, __: unknown, { file }: { file: { path: string } }) =>
    sha256(readFileSync(`${root}/${file.path}`));
  const tools = { call: hashOf as CallEngine, signal: new AbortController().signal, report: () => {} };
  return { packs, tools, downloadRange, isOnline, model: `${root}/packs/en-de/model.gz` };
}

test('other pairs go through English', async () => {
  expect(await phone().packs.between({ source: 'fr', target: 'de' })).toMatchObject([
    { target: 'en' },
    { source: 'en' },
  ]);
});

test('offline, a missing pack is said to need a connection', async () => {
  const { packs, isOnline } = phone();
  isOnline.mockResolvedValue(false);

  await expect(packs.between(GERMAN)).rejects.toMatchObject({ code: 'packNeedsConnection' });
});

test('a download goes on where it was interrupted', async () => {
  const { packs, tools, downloadRange } = phone();
  downloadRange.mockImplementationOnce(serve).mockRejectedValueOnce(new Error('The connection was lost.'));

  await expect(packs.install([GERMAN], tools)).rejects.toMatchObject({ code: 'downloadInterrupted' });
  await packs.install([GERMAN], tools);

  expect(downloadRange.mock.calls.map(([, { offset }]) => offset)).toEqual([0, 1_000_000, 1_000_000]);
  expect(await packs.list()).toMatchObject([{ missingBytes: 0 }]);
});

test('a download with the wrong hash is not installed', async () => {
  const { packs, tools, downloadRange } = phone();
  downloadRange.mockResolvedValueOnce(Buffer.alloc(1_000_000).toString('base64'));

  await expect(packs.install([GERMAN], tools)).rejects.toMatchObject({ code: 'packDamaged' });

  expect(await packs.list()).toMatchObject([{ missingBytes: MODEL.length }]);
});

test('a file that is damaged later is downloaded again', async () => {
  const { packs, tools, model } = phone();
  await packs.install([GERMAN], tools);
  writeFileSync(model, Buffer.alloc(MODEL.length));

  await packs.discardDamaged(GERMAN, tools);
  await packs.install([GERMAN], tools);

  expect(readFileSync(model).equals(MODEL)).toBe(true);
});
