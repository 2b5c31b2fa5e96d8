import { pdfPreviewEngine, type PagePicture } from '@folio/contract/engine/pdf-preview';
import { useQuery } from '@tanstack/react-query';
import type { Document } from '../../documents/document';
import { useFolio } from '../../shell/folio-context';
import { createQueue } from '../../storage/queue';

/** One batch at a time, so that the first pages show first and only one page is held decoded. */
const inTurn = createQueue();

interface PictureSize {
  widthPx: number;
  /** How many neighbouring pages are drawn with one opening of the file. */
  batch: number;
}

/** A picture of a PDF's page, once it has been drawn. */
export function usePagePicture(
  document: Document,
  page: number,
  { widthPx, batch }: PictureSize,
): PagePicture | undefined {
  const { jobPage, passwords } = useFolio();
  const first = page - ((page - 1) % batch);
  const { data } = useQuery({
    queryKey: ['pagePictures', document.id, first, widthPx],
    staleTime: Infinity,
    queryFn: async ({ signal }) => {
      const params = { file: await passwords.unlock(document), first, count: batch, widthPx };
      return inTurn(() => jobPage.call(pdfPreviewEngine, 'pagePictures', params, { signal }));
    },
  });
  return data?.[page - first];
}
