import { readTextFile } from '../../text/lines';
import type { DocumentView, ViewRequest } from '../view';
import { Paper } from './paper';
import { textSource } from './text-source';
import { ReadingView } from './view';

export async function openTextView(request: ViewRequest): Promise<DocumentView> {
  const { text } = await readTextFile(request.context, request.file);
  return new ReadingView(request, new Paper(request.root, 'plain'), textSource(text));
}
