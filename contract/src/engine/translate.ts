import type { PackFileRole } from '../relay/packs';
import type { LanguagePair, SourceLanguage } from '../text/languages';
import type { PageRange } from '../text/page-ranges';
import type { Call, Engine, Question } from './define';
import type { DocumentFile, InputFile, OutputFolder, WrittenDocument } from './files';

/** The gzipped files of a language pack. */
export type PackFiles = { role: PackFileRole; file: InputFile }[];

export interface TranslationRequest {
  file: DocumentFile;
  languages: LanguagePair;
  /** One pack, or two that meet in English. Without packs, the app is asked to `translateMarkup`. */
  packs?: PackFiles[];
  sideBySide: boolean;
  /** By default, all. */
  pages?: PageRange[];
  out: OutputFolder;
}

export interface ParagraphPair {
  page: number;
  source: string;
  translation: string;
  /** Its sentences that stay in the source language, because no translation kept their figures. */
  untranslated: string[];
}

/** Text as the app will be asked to translate it. */
export interface MarkedUpText {
  page: number;
  /** In the markup of `relay/markup.ts`. */
  markup: string;
}

/** Scans and photos are recognised by each of these calls. A photo first becomes a PDF in `out`. */
export interface TranslateCalls {
  /** Gives `null` if the beginning of the document doesn't tell. */
  detectLanguage: Call<{ file: DocumentFile; out: OutputFolder }, SourceLanguage | null>;
  listMarkup: Call<{ file: DocumentFile; sideBySide: boolean; out: OutputFolder }, MarkedUpText[]>;
  /** Its progress counts pages, in fractions. A photo becomes a PDF, and any other file keeps its format. */
  translate: Call<TranslationRequest, { file: WrittenDocument; pairs: ParagraphPair[] }>;
  /** The SHA-256 of a pack's file, in hex. */
  hashOf: Call<{ file: InputFile }, string>;
}

/** Recognition draws pages, which needs the DOM. The translator itself gets a worker for each call. */
export const translateEngine: Engine<TranslateCalls> = { name: 'translate', runsIn: 'page' };

/** Gives a translation for each text, or an empty text where there is none. */
export const translateMarkup: Question<{ texts: string[] }, string[]> = { name: 'translateMarkup' };
