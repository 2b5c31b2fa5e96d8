export const FORMATS = ['pdf', 'docx', 'xlsx', 'pptx', 'image', 'txt'] as const;
export type Format = (typeof FORMATS)[number];

export const MEGABYTE = 1_000_000;

/** Counted as Windows counts, so that a file which any system shows as 200 MB is taken. */
export const MAX_FILE_BYTES = 200 * 1024 * 1024;

/** What the parts of an Office file may add up to once they are unpacked. */
export const MAX_INFLATED_BYTES = 500 * MEGABYTE;

const OFFICE = 'application/vnd.openxmlformats-officedocument';

/** Every kind of file that Folio holds, by the extension that it is stored and shared under. */
export const FILE_TYPES = {
  pdf: { format: 'pdf', mimeType: 'application/pdf' },
  docx: { format: 'docx', mimeType: `${OFFICE}.wordprocessingml.document` },
  docm: { format: 'docx', mimeType: 'application/vnd.ms-word.document.macroenabled.12' },
  dotx: { format: 'docx', mimeType: `${OFFICE}.wordprocessingml.template` },
  dotm: { format: 'docx', mimeType: 'application/vnd.ms-word.template.macroenabled.12' },
  xlsx: { format: 'xlsx', mimeType: `${OFFICE}.spreadsheetml.sheet` },
  xlsm: { format: 'xlsx', mimeType: 'application/vnd.ms-excel.sheet.macroenabled.12' },
  xltx: { format: 'xlsx', mimeType: `${OFFICE}.spreadsheetml.template` },
  xltm: { format: 'xlsx', mimeType: 'application/vnd.ms-excel.template.macroenabled.12' },
  pptx: { format: 'pptx', mimeType: `${OFFICE}.presentationml.presentation` },
  pptm: { format: 'pptx', mimeType: 'application/vnd.ms-powerpoint.presentation.macroenabled.12' },
  ppsx: { format: 'pptx', mimeType: `${OFFICE}.presentationml.slideshow` },
  potx: { format: 'pptx', mimeType: `${OFFICE}.presentationml.template` },
  jpg: { format: 'image', mimeType: 'image/jpeg' },
  png: { format: 'image', mimeType: 'image/png' },
  gif: { format: 'image', mimeType: 'image/gif' },
  webp: { format: 'image', mimeType: 'image/webp' },
  bmp: { format: 'image', mimeType: 'image/bmp' },
  txt: { format: 'txt', mimeType: 'text/plain' },
  csv: { format: 'txt', mimeType: 'text/csv' },
  md: { format: 'txt', mimeType: 'text/markdown' },
  xml: { format: 'txt', mimeType: 'text/xml' },
} as const satisfies Record<string, { format: Format; mimeType: string }>;

export type Extension = keyof typeof FILE_TYPES;

export function isExtension(text: unknown): text is Extension {
  return typeof text === 'string' && Object.hasOwn(FILE_TYPES, text);
}

export function formatOf({ extension }: { extension: Extension }): Format {
  return FILE_TYPES[extension].format;
}
