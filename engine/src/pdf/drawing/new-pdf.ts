import type { OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import type { CallContext } from '../../page/context';
import { nextTask } from '../../page/next-task';
import type { PageLink, Size } from '../../pages/source';
import { Dict, indirect, Stream, textString } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { startSaving } from '../file/save';
import { PdfCanvas, type Draw } from './canvas';
import { withEmbedder } from './embedder';
import { addLinks } from './links';

export interface NewPdfOptions {
  title?: string;
  /** Protects the file with AES-256. */
  password?: string;
  /** The file's name in the output folder, for a call that writes several. */
  name?: string;
}

/** Draws the next page, whose size is in points, and writes it to the file. Await one before the next. */
export type AddPage = (size: Size, draw: Draw) => Promise<void>;

/** Writes a new PDF page by page. Its memory does not grow with the pictures on earlier pages. */
export async function writeNewPdf(
  context: CallContext,
  out: OutputFolder,
  { title, password, name }: NewPdfOptions,
  addPages: (addPage: AddPage) => Promise<void>,
): Promise<WrittenDocument> {
  const pdf: Pdf = {
    version: '1.7',
    catalog: new Dict(),
    pages: [],
    info: new Dict({ Title: title ? textString(title) : undefined, Producer: textString('Folio') }),
    protection: password ? await (await import('../file/load')).newProtection(password) : undefined,
  };
  const output = startSaving(context, out, pdf, name);
  const linksByPage = new Map<Dict, PageLink[]>();

  await withEmbedder(context.assets, (embedder) =>
    addPages(async (size, draw) => {
      const { content, resources, links } = await PdfCanvas.record(embedder, size, draw);
      const contents = new Stream(content);
      const box = [0, 0, size.width, size.height];
      const page = indirect(
        new Dict({ Type: 'Page', MediaBox: box, Resources: resources, Contents: contents }),
      );
      pdf.pages.push(page);
      linksByPage.set(page, links);
      await output.writeEarly([contents, ...embedder.takeNewImages()]);
      await nextTask();
    }),
  );

  for (const [page, links] of linksByPage) addLinks(page, links, pdf.pages);
  return output.finish();
}
