import type { RecognizedLine } from '@folio/contract/engine/recognition';
import { scanEngine } from '@folio/contract/engine/scan';
import type { Document } from '../../../documents/document';
import { datedName } from '../../../documents/names';
import { runJob } from '../../../jobs/run-job';
import type { Folio } from '../../../shell/folio';
import type { ScanPage } from '../scan-session';
import { scanOf } from '../use-scan';
import { firstHeading } from './suggested-name';

async function linesOn(folio: Folio, page: ScanPage): Promise<RecognizedLine[]> {
  const { files, textRecognizer } = folio.services;
  const { path } = await scanOf(folio).previewOf(page);
  return textRecognizer.recognize(await files.readBase64(path, 0, (await files.sizeOf(path)) ?? 0));
}

/** The first heading and the date. Without a heading, or with "Recognise text" off, it is "Scan" and the date. */
export async function suggestName(folio: Folio): Promise<string> {
  const { pages, ocr } = scanOf(folio).session.getState();
  const [firstPage] = pages;
  const reading = firstPage && ocr ? linesOn(folio, firstPage) : [];
  // A recognition that fails is reported once, when the scan has been saved.
  const [lines] = await Promise.allSettled([reading]);
  const heading = lines.status === 'fulfilled' ? firstHeading(lines.value) : undefined;
  return datedName(heading ?? folio.t('scanner.plainName'), new Date());
}

/** Makes the scan a Document and opens it. Until that has worked, its pages stay. */
export async function saveScan(
  folio: Folio,
  name: string | Promise<string>,
  open: (saved: Document[]) => void,
): Promise<void> {
  const { t } = folio;
  const scan = scanOf(folio);
  const { ocr } = scan.session.getState();
  let unreadPages = 0;

  const saved = await runJob(folio, {
    kind: 'scan',
    title: t('scanner.saving'),
    inputs: [],
    params: { ocr },
    describeStep: ({ done, total }) => t('pageOf', { page: done + 1, pageCount: total }),
    work: async ({ call, out }) => {
      const documentId = folio.storage.newId();
      await scan.change({ status: 'building', documentId });
      const file = await call(scanEngine, 'writePdf', { pages: await scan.pagesToSave(), ocr, out });
      unreadPages = file.unreadPages;
      return [{ id: documentId, name: await name, file }];
    },
  });
  if (!saved) return scan.session.setState({ status: 'failed' });

  open(saved);
  await scan.end();
  if (unreadPages === 0) return;
  await folio.inform({
    title: t('scanner.unreadTitle'),
    message: t('scanner.unreadMessage', { count: unreadPages }),
  });
}
