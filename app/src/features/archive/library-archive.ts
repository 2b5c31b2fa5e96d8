import { archiveEngine } from '@folio/contract/engine/archive';
import { inputFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import * as v from 'valibot';
import { documentSchema, fileOf, type Document } from '../../documents/document';
import { datedName, fileNameOf } from '../../documents/names';
import type { JobTools } from '../../jobs/job';
import { runJob } from '../../jobs/run-job';
import type { IncomingFile } from '../../services/exchange';
import type { Folio } from '../../shell/folio';
import { parseStored } from '../../storage/storage';

const FORMAT_VERSION = 1;

const listingSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  entries: v.array(v.object({ name: v.string(), document: documentSchema })),
});

/** Packs the Documents into one file, in which they can be read without Folio, and hands it to the share sheet. */
export async function exportLibrary(folio: Folio, documents: Document[]): Promise<void> {
  const { t, services } = folio;
  const entries = documents.map((document) => ({ name: `${document.id}/${fileNameOf(document)}`, document }));
  await runJob(folio, {
    kind: 'export',
    title: t('archive.exporting'),
    inputs: documents,
    work: async ({ call, out }) => {
      const path = await call(archiveEngine, 'pack', {
        listing: JSON.stringify({ version: FORMAT_VERSION, entries }),
        entries: entries.map(({ name, document }) => ({ name, file: fileOf(document) })),
        out,
      });
      const fileName = `${datedName(t('archive.fileName'), new Date())}.zip`;
      await services.outbox.share({ path, fileName, mimeType: 'application/zip' });
      return [];
    },
  });
}

export async function importLibrary(folio: Folio): Promise<void> {
  const { t, services } = folio;
  const [picked] = await services.inbox.pickFiles();
  if (!picked) return;

  let count = 0;
  const hasFinished = await runJob(folio, {
    kind: 'import',
    title: t('library.importing'),
    inputs: [],
    work: async (tools) => {
      count = await addMissingDocuments(folio, picked, tools);
      return [];
    },
  });
  if (!hasFinished) return;
  await folio.inform({
    title: t('archive.imported', { count }),
    message: t('archive.nothingTwice'),
  });
}

/** Documents keep their ids, so an import that was cut off can simply be run again. */
async function addMissingDocuments(
  { library, storage }: Folio,
  picked: IncomingFile,
  { call, out }: JobTools,
): Promise<number> {
  const archive = inputFile(`${out.path}/archive`);
  await storage.requireRoom(2 * (picked.sizeBytes ?? 0));
  await picked.copyTo(archive.path);

  const listing = parseStored(listingSchema, await call(archiveEngine, 'readListing', { archive }));
  if (!listing) throw new FolioError('notALibraryArchive');
  const known = new Set(library.documents.map(({ id }) => id));
  const missing = listing.entries.filter(({ document }) => !known.has(document.id));

  const paths = await call(archiveEngine, 'unpack', { archive, names: missing.map(({ name }) => name), out });
  for (const [index, path] of paths.entries()) {
    const entry = missing[index];
    if (entry) await library.adopt(entry.document, path);
  }
  return missing.length;
}
