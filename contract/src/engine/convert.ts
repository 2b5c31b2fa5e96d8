import type { Format } from '../formats';
import type { Call, Engine } from './define';
import type { DocumentFile, OutputFolder, WrittenDocument } from './files';

export const TARGETS = ['pdf', 'docx', 'xlsx', 'jpg', 'png', 'txt'] as const;
export type Target = (typeof TARGETS)[number];

/** What each format converts to. The first is what most people want. */
export const TARGETS_OF: Record<Format, [Target, ...Target[]]> = {
  docx: ['pdf', 'jpg', 'png', 'xlsx', 'txt'],
  xlsx: ['pdf', 'jpg', 'png', 'docx'],
  pptx: ['pdf', 'jpg', 'png'],
  pdf: ['docx', 'xlsx', 'jpg', 'png', 'txt'],
  image: ['pdf', 'docx', 'xlsx', 'txt'],
  txt: ['pdf', 'docx'],
};

export interface Conversion {
  /** One file, or several pictures, which become the pages of one result. */
  files: DocumentFile[];
  to: Target;
  out: OutputFolder;
  /** The names of the sheets to take from a workbook. By default, all that are not hidden. */
  sheets?: string[];
  /** How a workbook's numbers and dates are shown. By default, as the phone shows them. */
  locale?: string;
  /** The document's name, for a PDF's properties and a sheet's header. */
  title?: string;
}

export interface SheetToExport {
  name: string;
  /** The formula cells whose value can't be relied on, like "Offer!B2". */
  outOfDate: string[];
}

export interface ConvertCalls {
  /** Gives a picture for each page, and otherwise one file. PDF, Word and Excel keep the input's password. */
  convert: Call<Conversion, WrittenDocument[]>;
  /** The sheets that are not hidden and have something to show. */
  listSheets: Call<{ file: DocumentFile }, SheetToExport[]>;
}

/** Word and slide layout, and pdf.js's drawing, need the DOM. */
export const convertEngine: Engine<ConvertCalls> = { name: 'convert', runsIn: 'page' };
