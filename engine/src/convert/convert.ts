// A file is read either as a printout, for targets that keep its pages, or as a flow, for those that keep its
// text and tables. Each reader and writer is loaded only when a conversion needs it.
import { TARGETS_OF, type Conversion } from '@folio/contract/engine/convert';
import { inputFile, type DocumentFile, type WrittenDocument } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { formatOf } from '@folio/contract/formats';
import type { CallContext } from '../page/context';
import type { ReadFlow } from './flow/model';
import type { Print } from './print/printout';
import type { Task } from './task';

export async function convert(conversion: Conversion, context: CallContext): Promise<WrittenDocument[]> {
  const task = taskOf(conversion);
  switch (task.to) {
    case 'pdf':
      return [await printToPdf(context, task)];
    case 'jpg':
    case 'png':
      return (await import('./to-pictures')).writePagePictures(
        context,
        await pdfOf(context, task),
        task.to,
        task.out,
      );
    case 'docx':
      return [
        await (await import('./to-word/document')).writeWord(context, await readFlow(context, task), task),
      ];
    case 'xlsx':
      return [
        await (await import('./to-excel/workbook')).writeTables(context, await readFlow(context, task), task),
      ];
    case 'txt':
      return [await (await import('./to-text')).writeText(context, await readFlow(context, task), task)];
  }
}

function taskOf(conversion: Conversion): Task {
  const { files, to, locale = new Intl.NumberFormat().resolvedOptions().locale } = conversion;
  const [file] = files;
  if (!file || (files.length > 1 && files.some((each) => formatOf(each) !== 'image'))) {
    throw new FolioError('noSuchConversion', 'Convert takes one file, or several pictures.');
  }
  const targets = TARGETS_OF[formatOf(file)];
  if (!targets.includes(to)) {
    throw new FolioError('noSuchConversion', `A ${file.extension} file converts to ${targets.join(', ')}.`);
  }
  return { ...conversion, file, locale };
}

async function printerFor(file: DocumentFile): Promise<Print> {
  switch (formatOf(file)) {
    case 'docx':
      return (await import('./print/word')).printWord;
    case 'pptx':
      return (await import('./print/slides')).printSlides;
    case 'xlsx':
      return (await import('./print/workbook')).printWorkbook;
    case 'txt':
      return (await import('./print/text')).printText;
    default:
      return (await import('./print/pictures')).printPictures;
  }
}

const readFlow: ReadFlow = async (context, task) => {
  switch (formatOf(task.file)) {
    case 'pdf':
      return (await import('./flow/from-pdf')).flowOfPdf(context, task);
    case 'image':
      return (await import('./flow/from-pictures')).flowOfPictures(context, task);
    case 'xlsx':
      return (await import('./flow/from-workbook')).flowOfWorkbook(context, task);
    default:
      return (await import('./flow/from-paragraphs')).flowOfParagraphs(context, task);
  }
};

async function printToPdf(context: CallContext, task: Task): Promise<WrittenDocument> {
  const [{ writeNewPdf }, print] = await Promise.all([
    import('../pdf/drawing/new-pdf'),
    printerFor(task.file),
  ]);
  // A merge converts several files into one folder.
  const name = `converted-${crypto.getRandomValues(new Uint32Array(2)).join('')}.pdf`;
  const options = { name, title: task.title, password: task.file.password };
  return writeNewPdf(context, task.out, options, (addPage) => print(context, task, addPage));
}

export async function pdfOf(context: CallContext, task: Task): Promise<DocumentFile> {
  if (formatOf(task.file) === 'pdf') return task.file;
  const { path } = await printToPdf(context, task);
  return { ...inputFile(path), extension: 'pdf', password: task.file.password };
}
