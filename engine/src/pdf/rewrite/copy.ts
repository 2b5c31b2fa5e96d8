import type { DocumentFile, OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import type { CallContext } from '../../page/context';
import type { PageSource } from '../../pages/source';
import { withEmbedder, type Embedder } from '../drawing/embedder';
import { loadPdf } from '../file/load';
import type { Dict } from '../file/objects';
import { savePdf } from '../file/save';
import type { PlacedParagraph } from '../layout/listing';
import type { LookSpan, PageMarks, TextBlock } from '../layout/model';
import { openPdfPages } from '../pages';
import { areasOf } from './areas';
import { coversFor, isPrinted } from './covers';
import { rewritePage } from './page';

export type PlaceTwin = (embedder: Embedder, page: Dict, twin: Dict) => Promise<void>;

interface Copy {
  file: DocumentFile;
  marks: PageMarks[];
  placed: PlacedParagraph[];
  newSpans: Map<TextBlock, LookSpan[]>;
  placeTwin: PlaceTwin | undefined;
}

export async function writePdfCopy(
  context: CallContext,
  { file, marks, placed, newSpans, placeTwin }: Copy,
  out: OutputFolder,
): Promise<WrittenDocument> {
  const pdf = await loadPdf(context, file);
  const byPage = Map.groupBy(placed, ({ paragraph }) => paragraph.location.page - 1);
  let shown: PageSource | undefined;

  await withEmbedder(context.assets, async (embedder) => {
    for (const [index, onPage] of marks.entries()) {
      context.signal.throwIfAborted();
      const page = pdf.pages[index];
      if (!page) break;
      const areas = areasOf(byPage.get(index) ?? [], newSpans, onPage.words);
      const printed = areas.filter((area) => area.isRedrawn && isPrinted(area));
      const covers =
        printed.length > 0
          ? await coversFor(printed, (shown ??= await openPdfPages(context, file)), index)
          : [];
      const rewritten = placeTwin ? page.copy() : page;
      await rewritePage(embedder, rewritten, { marks: onPage, areas, covers });
      await placeTwin?.(embedder, page, rewritten);
      // Lets a Cancel in.
      await new Promise((resume) => setTimeout(resume));
    }
  }).finally(() => shown?.close());

  // They describe text that is gone, and a screen reader would read by them.
  pdf.catalog.remove('StructTreeRoot', 'MarkInfo', 'Lang');
  return savePdf(context, out, pdf);
}
