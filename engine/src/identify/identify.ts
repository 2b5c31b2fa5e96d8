import type { ParamsOf } from '@folio/contract/engine/define';
import type { DocumentCalls, Identity } from '@folio/contract/engine/document';
import type { FileFacts } from '@folio/contract/engine/files';
import { FolioError, hasCode } from '@folio/contract/errors';
import { formatOf, isExtension, MAX_FILE_BYTES, type Extension, type Format } from '@folio/contract/formats';
import type { CallContext } from '../page/context';
import { decodeImage } from '../pages/image';
import { decodeTextFile } from '../text/decode';
import { signatureOf, type Signature } from './signature';

type Request = ParamsOf<DocumentCalls['identify']>;

const HEAD_BYTES = 16 * 1024;

export async function identify(request: Request, context: CallContext): Promise<Identity> {
  const source = await context.open(request.file);
  if (source.sizeBytes === 0) throw new FolioError('fileEmpty');
  if (source.sizeBytes > MAX_FILE_BYTES) throw new FolioError('fileTooLarge');

  const head = await source.read(0, HEAD_BYTES);
  const signature = signatureOf(head);
  if (signature === undefined) throw new FolioError('unknownFormat');
  if (signature === 'rtf') throw new FolioError('oldOfficeFormat');
  if (signature === 'phonePhoto') return { kind: 'phonePhoto' };
  if (signature === 'text') decodeTextFile(head, head.length < source.sizeBytes);

  try {
    return { kind: 'document', ...(await factsOf(signature, request, context)) };
  } catch (error) {
    if (!hasCode(error, 'needsPassword')) throw error;
    const extension =
      signature === 'pdf' ? 'pdf' : (extensionIn(request.name, ['docx', 'xlsx', 'pptx']) ?? 'docx');
    return { kind: 'document', extension, encrypted: true };
  }
}

async function factsOf(
  signature: Exclude<Signature, 'rtf' | 'phonePhoto'>,
  { file, name, password }: Request,
  context: CallContext,
): Promise<FileFacts> {
  const encrypted = password !== undefined;
  switch (signature) {
    case 'pdf':
      return { ...(await (await import('./pdf')).pdfFacts(context, { ...file, password })), encrypted };
    case 'office':
      return { ...(await (await import('./office')).officeFacts(context, { ...file, password })), encrypted };
    case 'text':
      return { extension: extensionIn(name, ['txt']) ?? 'txt', encrypted: false };
    default:
      (await decodeImage(await context.read(file))).close();
      return { extension: signature, encrypted: false, pageCount: 1 };
  }
}

function extensionIn(name: string, formats: Format[]): Extension | undefined {
  const extension = name.split('.').pop()?.toLowerCase();
  return isExtension(extension) && formats.includes(formatOf({ extension })) ? extension : undefined;
}
