import type { CallContext } from '../../page/context';
import type { AddPage } from '../../pdf/drawing/new-pdf';
import type { Task } from '../task';

/** Draws a file's pages one after the other. */
export type Print = (context: CallContext, task: Task, addPage: AddPage) => Promise<void>;
