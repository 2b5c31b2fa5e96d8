import { FolioError } from '@folio/contract/errors';
import { parsePageRanges } from '@folio/contract/text/page-ranges';
import { fewAtOnce } from '../../few-at-once';
import { loadPdf } from '../file/load';
import { savePdf } from '../file/save';
import { removeAttachments } from '../structure/attachments';
import { PageExtractor } from '../structure/extract';
import { FILES_AT_ONCE, type Tool } from './tool';

export const split: Tool<'split'> = async ({ file, out, ranges: typedRanges }, context) => {
  const pdf = await loadPdf(context, file);
  const ranges = parsePageRanges(typedRanges, pdf.pages.length);
  const extractor = new PageExtractor(pdf);
  return fewAtOnce(ranges, FILES_AT_ONCE, async (range, index) => {
    context.progress(index, ranges.length);
    const part = extractor.extract(pdf.pages.slice(range.first - 1, range.last));
    if (part.pages.length < pdf.pages.length) removeAttachments(part);
    return { range, file: await savePdf(context, out, part, `part-${index + 1}.pdf`) };
  });
};

export const sortPages: Tool<'sortPages'> = async ({ file, out, pages: order }, context) => {
  const pdf = await loadPdf(context, file);
  const pageCount = pdf.pages.length;
  const pages = order.map(({ page, turn }) => {
    const source = pdf.pages[page - 1];
    if (!source) throw new FolioError('noSuchPage', `There is no page ${page}.`, { page, pageCount });
    return source.assign({ Rotate: ((source.number('Rotate') ?? 0) + turn) % 360 });
  });
  return savePdf(
    context,
    out,
    pages.length < pageCount ? new PageExtractor(pdf).extract(pages) : { ...pdf, pages },
  );
};
