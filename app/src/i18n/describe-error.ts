import { toFailure, type ErrorCode } from '@folio/contract/errors';
import type { Translate } from './i18n';

const REASONS_FOR_NOT_OPENING: ErrorCode[] = [
  'fileTooLarge',
  'fileEmpty',
  'fileCorrupt',
  'fileUnreadable',
  'oldOfficeFormat',
  'unknownFormat',
  'unknownEncryption',
  'textNotUtf8',
  'inflatesTooFar',
  'nestedTooDeeply',
];

const PASSING_TROUBLES: ErrorCode[] = [
  'offline',
  'relayUnreachable',
  'relayUnavailable',
  'jobClosed',
  'aiBusy',
  'aiTimedOut',
  'aiFailed',
  'packNeedsConnection',
  'downloadInterrupted',
  'packDamaged',
  'translatorFailed',
  'diskFull',
  'engineStopped',
  'unexpected',
];

/** What happened and what to do next, in the user's language. */
export function describeError(t: Translate, error: unknown): { title: string; message: string } {
  const { code, details } = toFailure(error);
  if (code === 'unexpected' || code === 'accessDenied') console.error(error);
  return {
    title: t(REASONS_FOR_NOT_OPENING.includes(code) ? 'cannotOpenFile' : 'didNotWork'),
    message: t(`errors.${code}`, { replace: details }),
  };
}

export function mayPassOnRetry(error: unknown): boolean {
  return PASSING_TROUBLES.includes(toFailure(error).code);
}
