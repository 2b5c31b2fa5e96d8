import type { Progress } from '@folio/contract/engine/define';
import type { OutputFolder } from '@folio/contract/engine/files';
import type { ErrorCode } from '@folio/contract/errors';
import type { Document } from '../documents/document';
import type { NewDocument } from '../documents/library';
import type { CallEngine } from '../engine/calls';

type JobKind =
  | 'convert'
  | 'merge'
  | 'split'
  | 'watermark'
  | 'protect'
  | 'shrink'
  | 'sortPages'
  | 'scan'
  | 'ocr'
  | 'translate'
  | 'download'
  | 'slides'
  | 'diagram'
  | 'polish'
  | 'check'
  | 'import'
  | 'export';

export interface Job {
  id: string;
  kind: JobKind;
  /** What the progress sheet says, like "Merging…". */
  title: string;
  inputIds: string[];
  params: Record<string, unknown>;
  status: 'queued' | 'running' | 'done' | 'failed' | 'cancelled';
  /** From 0 to 1. */
  progress: number;
  /** How far it is in words, like "Page 2 of 12". */
  step?: string;
  outputIds: string[];
  error?: ErrorCode;
}

/** What a job's work is given. */
export interface JobTools {
  /** Calls an engine on the job page, with the job's Cancel and progress attached. */
  call: CallEngine;
  /** A folder that is removed when the job ends. */
  out: OutputFolder;
  /** How the user writes numbers and dates. */
  locale: string;
  signal: AbortSignal;
  report: (progress: Progress) => void;
}

export interface JobRequest {
  kind: JobKind;
  title: string;
  inputs: Document[];
  /** The user's choices, for the record. Never a password. */
  params?: Record<string, unknown>;
  describeStep?: (progress: Progress) => string;
  /** Returns the files that should become Documents. */
  work: (tools: JobTools) => Promise<NewDocument[]>;
}
