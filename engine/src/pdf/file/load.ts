import type { InputFile } from '@folio/contract/engine/files';
import { FolioError, withCode } from '@folio/contract/errors';
import { PDF, type PdfObject } from '@libpdf/core';
import type { CallContext } from '../../page/context';
import { Dict, indirect, isDict, isString, Stream, type PdfValue } from './objects';
import type { Pdf, Protection } from './pdf';

const INHERITED_ENTRIES = ['Resources', 'MediaBox', 'CropBox', 'Rotate'];

/** What a phone's WebView can hold at once. docs/pdf.md has the measurements behind it. */
const MAX_OBJECTS = 400_000;

/** Counts the objects of the PDFs that one job holds. Many small ones take far more memory than their file. */
export class ObjectBudget {
  constructor(private left = MAX_OBJECTS) {}

  spendOne(): void {
    if (--this.left < 0)
      throw new FolioError('pdfTooComplex', `The job has more than ${MAX_OBJECTS} objects.`);
  }
}

/** Reads a whole PDF in order to change it. `savePdf` writes it under the protection that it had. */
export async function loadPdf(context: CallContext, file: InputFile & { password?: string }): Promise<Pdf> {
  return parsePdf(await context.read(file), file.password);
}

export async function parsePdf(
  bytes: Uint8Array,
  password?: string,
  budget = new ObjectBudget(),
): Promise<Pdf> {
  const parsed = await PDF.load(bytes, { credentials: password }).catch((error: unknown) => {
    if (!(error instanceof Error && error.name === 'AuthenticationError'))
      throw withCode(error, 'fileCorrupt');
    throw new FolioError(password === undefined ? 'needsPassword' : 'wrongPassword');
  });
  if (!parsed.isAuthenticated) throw new FolioError('unknownEncryption');

  const trailer = readGraph(parsed, budget);
  const catalog = trailer.dict('Root');
  const pages = listPages(catalog?.dict('Pages'));
  if (!catalog || pages.length === 0) throw new FolioError('fileCorrupt', 'The PDF has no pages.');
  catalog.remove('Pages');
  const id = trailer.list('ID').find(isString);
  const protection = protectionOf(parsed, trailer.dict('Encrypt'), id);
  return { version: parsed.version, catalog, pages, info: trailer.dict('Info'), id, protection };
}

/** AES-256, revision 6. The library makes keys only while it saves, so they come from a blank file of its own. */
export async function newProtection(password: string): Promise<Protection | undefined> {
  // Readers normalise what is typed (ISO 32000-2, 7.6.4.3.3).
  const normalised = password.normalize('NFKC');
  const blank = PDF.create();
  blank.addPage();
  blank.setProtection({ algorithm: 'AES-256', userPassword: normalised, ownerPassword: normalised });
  return (await parsePdf(await blank.save(), normalised)).protection;
}

function protectionOf(parsed: PDF, dictionary?: Dict, fileId?: Uint8Array): Protection | undefined {
  const handler = parsed.context.info.securityHandler;
  if (!handler || !dictionary) return undefined;
  return {
    needsPassword: !handler.authenticateWithString('').authenticated,
    dictionary,
    fileId,
    encryptString: (bytes, objectNumber) => handler.encryptString(bytes, objectNumber, 0),
    encryptStream: (bytes, objectNumber, type) =>
      handler.shouldEncryptStream(type) ? handler.encryptStream(bytes, objectNumber, 0) : bytes,
  };
}

/** Returns the trailer. Containers are filled from a queue, because chains of bookmarks are too long to recurse. */
function readGraph(parsed: PDF, budget: ObjectBudget): Dict {
  const trailer = new Dict();
  const byNumber = new Map<number, PdfValue>();
  const unfilled: [PdfObject, Dict | PdfValue[]][] = [[parsed.context.info.trailer, trailer]];

  function later(source: PdfObject, container: Dict | PdfValue[]): PdfValue {
    unfilled.push([source, container]);
    return container;
  }

  function convert(source: PdfObject | null): PdfValue {
    switch (source?.type) {
      case 'ref': {
        const known = byNumber.get(source.objectNumber);
        if (known !== undefined) return known;
        budget.spendOne();
        byNumber.set(source.objectNumber, null);
        const value = convert(parsed.getObject(source));
        byNumber.set(source.objectNumber, value);
        return isDict(value) || Array.isArray(value) ? indirect(value) : value;
      }
      case 'stream':
        return later(source, new Stream('data' in source ? source.data : new Uint8Array()));
      case 'dict':
        return later(source, new Dict());
      case 'array':
        return later(source, []);
      case 'string':
        return source.bytes;
      case 'name':
      case 'number':
      case 'bool':
        return source.value;
      default:
        return null;
    }
  }

  for (let next = unfilled.pop(); next; next = unfilled.pop()) {
    const [source, container] = next;
    if (source.type === 'array' && Array.isArray(container)) {
      for (const item of source.toArray()) container.push(convert(item));
    } else if ('keys' in source && isDict(container)) {
      for (const [key, value] of source) container.set(key.value, convert(value));
    }
  }
  return trailer;
}

/** Takes the page tree apart. A page that is listed twice becomes two pages. */
function listPages(root: Dict | undefined): Dict[] {
  const pages: Dict[] = [];
  const seen = new Set<Dict>();

  function visit(node: Dict, parent?: Dict): void {
    const isRepeated = seen.has(node);
    seen.add(node);
    for (const key of INHERITED_ENTRIES) node.set(key, node.get(key) ?? parent?.get(key));
    if (node.name('Type') === 'Page' || !(node.get('Kids') || node.name('Type') === 'Pages')) {
      pages.push(indirect(isRepeated ? node.copy() : node).assign({ Type: 'Page', Parent: undefined }));
    } else if (!isRepeated) {
      for (const kid of node.dicts('Kids')) visit(kid, node);
      // Whatever still points at this node must not keep pages in the file.
      node.assign({ Kids: [], Resources: undefined });
    }
  }

  if (root) visit(root);
  return pages;
}
