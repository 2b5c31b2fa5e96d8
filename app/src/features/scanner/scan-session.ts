import { ROTATIONS, SCAN_FILTERS, type PhotographedPage } from '@folio/contract/engine/scan';
import { inputFile } from '@folio/contract/engine/files';
import * as v from 'valibot';

const point = v.object({ x: v.number(), y: v.number() });

const pageSchema = v.object({
  id: v.string(),
  imagePath: v.string(),
  crop: v.tuple([point, point, point, point]),
  rotation: v.picklist(ROTATIONS),
  filter: v.picklist(SCAN_FILTERS),
});

export const sessionSchema = v.object({
  id: v.string(),
  pages: v.array(pageSchema),
  ocr: v.boolean(),
  status: v.picklist(['capturing', 'reviewing', 'building', 'done', 'failed']),
  /** The id that its Document gets. If the Library has that, the scan has been saved. */
  documentId: v.optional(v.string()),
});

export type ScanPage = v.InferOutput<typeof pageSchema>;
export type ScanSession = v.InferOutput<typeof sessionSchema>;

export function photographed({ imagePath, crop, rotation, filter }: ScanPage): PhotographedPage {
  return { photo: inputFile(imagePath), crop, rotation, filter };
}
