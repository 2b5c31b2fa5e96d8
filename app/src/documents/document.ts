import type { DocumentFile } from '@folio/contract/engine/files';
import { FORMATS, isExtension, type Extension } from '@folio/contract/formats';
import * as v from 'valibot';

const timestamp = v.pipe(v.string(), v.isoTimestamp());

export const documentSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  /** Without an extension. */
  name: v.string(),
  format: v.picklist(FORMATS),
  extension: v.custom<Extension>(isExtension),
  localPath: v.string(),
  sizeBytes: v.number(),
  pageCount: v.optional(v.number()),
  /** The Document that this one is a copy of. */
  parentId: v.optional(v.string()),
  encrypted: v.boolean(),
  aiGenerated: v.boolean(),
  /** Set for a translation, whose paragraph pairs lie beside it. */
  translation: v.optional(v.picklist(['alone', 'sideBySide'])),
  /** Set for the empty file that a new document starts from. */
  isBlank: v.optional(v.boolean()),
  createdAt: timestamp,
  modifiedAt: timestamp,
  /** Set while it lies in Recently deleted. */
  deletedAt: v.optional(timestamp),
});

export type Document = v.InferOutput<typeof documentSchema>;

export const DOCUMENTS_FOLDER = 'documents';

/** Holds a Document's file and all that belongs to it, so that deleting the folder leaves nothing behind. */
export function folderOf({ id }: Pick<Document, 'id'>): string {
  return `${DOCUMENTS_FOLDER}/${id}`;
}

export function fileOf({ localPath, extension }: Document, password?: string): DocumentFile {
  return { access: 'read', path: localPath, extension, password };
}
