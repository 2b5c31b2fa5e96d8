import { answer, type CallEngine } from '@folio/app/src/engine/calls';
import { annotateEngine } from '@folio/contract/engine/annotate';
import { archiveEngine } from '@folio/contract/engine/archive';
import { checkEngine } from '@folio/contract/engine/check';
import { convertEngine, type Target } from '@folio/contract/engine/convert';
import { detectEngine, WHOLE_PHOTO } from '@folio/contract/engine/detect';
import { diagramEngine } from '@folio/contract/engine/diagram';
import { documentEngine } from '@folio/contract/engine/document';
import { draftEngine } from '@folio/contract/engine/draft';
import {
  inputFile,
  type DocumentFile,
  type OutputFolder,
  type WrittenDocument,
} from '@folio/contract/engine/files';
import { textOf } from '@folio/contract/engine/paragraphs';
import { pdfToolsEngine } from '@folio/contract/engine/pdf-tools';
import { PAGE_DEFAULTS, scanEngine } from '@folio/contract/engine/scan';
import { idCopyEngine } from '@folio/contract/engine/scan-id';
import { sheetEditorEngine } from '@folio/contract/engine/sheet-editor';
import { slidesEngine } from '@folio/contract/engine/slides';
import { translateEngine, translateMarkup } from '@folio/contract/engine/translate';
import { viewerEngine } from '@folio/contract/engine/viewer';
import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import { PLAIN_APPEARANCE as appearance } from '../stand-ins/appearance';

export type Samples = Record<'pdf' | 'docx' | 'xlsx' | 'pptx' | 'jpg' | 'txt', DocumentFile>;

/** Each step gets a new page and an empty folder. */
interface Bench {
  call: CallEngine;
  out: OutputFolder;
  samples: Samples;
}

/** Tells whether the result was the expected one. */
type EngineStep = (bench: Bench) => Promise<boolean>;

async function holds(
  call: CallEngine,
  { path, extension }: WrittenDocument,
  text: string,
  password?: string,
): Promise<boolean> {
  const paragraphs = await call(documentEngine, 'listParagraphs', {
    file: { ...inputFile(path), extension, password },
  });
  return paragraphs.some((paragraph) => textOf(paragraph).includes(text));
}

const view =
  (sample: keyof Samples, query: string): EngineStep =>
  async ({ call, samples }) => {
    await call(viewerEngine, 'open', { file: samples[sample], appearance });
    return (await call(viewerEngine, 'find', { query })).total > 0;
  };

const convert =
  (sample: keyof Samples, to: Target, text: string): EngineStep =>
  async ({ call, samples, out }) => {
    const [result] = await call(convertEngine, 'convert', { files: [samples[sample]], to, out });
    return result !== undefined && holds(call, result, text);
  };

export const ENGINE_STEPS: Record<string, EngineStep> = {
  'View a PDF': view('pdf', 'Kennzeichen'),
  'View Word pages': view('docx', 'notice period'),
  'View a workbook': view('xlsx', 'Montage'),
  'View slides': view('pptx', 'parking'),
  'View text': view('txt', 'landlord'),

  'Edit Word': async ({ call, samples, out }) => {
    await call(wordEditorEngine, 'open', { file: samples.docx, appearance });
    await call(wordEditorEngine, 'replace', {
      query: 'four weeks',
      exact: true,
      text: 'nine weeks',
      all: true,
    });
    return holds(call, await call(wordEditorEngine, 'saveCopy', { out }), 'nine weeks');
  },
  'Edit and recalculate Excel': async ({ call, samples, out }) => {
    await call(sheetEditorEngine, 'open', { file: samples.xlsx, appearance });
    const range = { sheet: 0, area: { top: 4, bottom: 4, left: 2, right: 2 } };
    await call(sheetEditorEngine, 'edit', { range, edit: { kind: 'enter', text: '61' } });
    return holds(call, await call(sheetEditorEngine, 'saveCopy', { out }), String(12 * 61));
  },
  'Sign a PDF': async ({ call, samples, out }) => {
    await call(annotateEngine, 'open', { file: samples.pdf, appearance });
    await call(annotateEngine, 'placeSignature', { svgPath: 'M0 0 L40 20 L80 0', color: '#000000' });
    return holds(call, await call(annotateEngine, 'saveCopy', { out }), 'Antrag');
  },

  'Merge PDFs': async ({ call, samples, out }) =>
    (await call(pdfToolsEngine, 'merge', { files: [samples.pdf, samples.pdf], out })).pageCount === 2,
  'Watermark a PDF': async ({ call, samples, out }) =>
    holds(
      call,
      await call(pdfToolsEngine, 'watermark', {
        file: samples.pdf,
        text: 'Entwurf',
        opacity: 0.3,
        angle: 0,
        out,
      }),
      'Antrag',
    ),
  'Protect a PDF': async ({ call, samples, out }) =>
    holds(
      call,
      await call(pdfToolsEngine, 'protect', { file: samples.pdf, newPassword: 'secret1', out }),
      'Antrag',
      'secret1',
    ),
  'Protect Word': async ({ call, samples, out }) =>
    holds(
      call,
      await call(pdfToolsEngine, 'protect', { file: samples.docx, newPassword: 'secret1', out }),
      'Client',
      'secret1',
    ),
  'Encrypt a draft': async ({ call, out }) => {
    const file = inputFile(await call(draftEngine, 'write', { value: 'draft', password: 'secret1', out }));
    return (await call(draftEngine, 'read', { file, password: 'secret1' })) === 'draft';
  },

  'Word to PDF': convert('docx', 'pdf', 'notice period'),
  'Excel to PDF': convert('xlsx', 'pdf', 'Montage'),
  'Slides to PDF': convert('pptx', 'pdf', 'parking'),
  'PDF to Word': convert('pdf', 'docx', 'Kennzeichen'),

  'Scan and recognise a photo': async ({ call, samples: { jpg: photo }, out }) => {
    const { crop } = await call(detectEngine, 'findPage', { photo });
    if (!crop) return false;
    return holds(
      call,
      await call(scanEngine, 'writePdf', { pages: [{ ...PAGE_DEFAULTS, photo, crop }], ocr: true, out }),
      'BAUMARKT',
    );
  },
  'Copy an ID': async ({ call, samples, out }) => {
    const side = await call(idCopyEngine, 'cutOut', {
      photo: samples.jpg,
      crop: WHOLE_PHOTO,
      isUpsideDown: false,
      kind: 'card',
      out,
    });
    const sides = [{ picture: inputFile(side), blackBoxes: [] }];
    return (
      (await call(idCopyEngine, 'writeCopy', { sides, kind: 'card', watermark: 'Copy', out })).pageCount === 1
    );
  },

  'Translate a PDF, without a pack': async ({ call, samples, out }) => {
    const answers = [
      answer(translateMarkup, ({ texts }) =>
        Promise.resolve(texts.map((text) => text.replace('Firma', 'Company'))),
      ),
    ];
    const request = { file: samples.pdf, languages: { source: 'de', target: 'en' }, sideBySide: true, out };
    return holds(call, (await call(translateEngine, 'translate', request, { answers })).file, 'Company');
  },
  'Build slides': async ({ call, out }) => {
    const slides = [{ layout: 'title' as const, title: 'Title', subtitle: '', bullets: [], columns: [] }];
    return holds(
      call,
      await call(slidesEngine, 'build', { slides, theme: 'harbour', footer: 'AI-generated', out }),
      'Title',
    );
  },
  'Draw a diagram': async ({ call }) => {
    const diagram = { type: 'comparison' as const, options: ['A', 'B'], rows: [] };
    return (await call(diagramEngine, 'toDataUri', { diagram, label: 'AI-generated' })).startsWith(
      'data:image/png',
    );
  },
  'Check a contract': async ({ call, samples }) =>
    (await call(checkEngine, 'applyRules', { file: samples.docx })).length === 0,
  'Export a Library': async ({ call, samples, out }) => {
    const path = await call(archiveEngine, 'pack', {
      listing: '[]',
      entries: [{ name: 'a.pdf', file: samples.pdf }],
      out,
    });
    return (await call(archiveEngine, 'readListing', { archive: inputFile(path) })) === '[]';
  },
};
