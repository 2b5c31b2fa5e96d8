import { createI18n } from '@folio/app/src/i18n/i18n';
import { describeError } from '@folio/app/src/i18n/describe-error';
import { toFailure } from '@folio/contract/errors';
import * as v from 'valibot';
import type { VerbResult } from './verb';

export type Reply =
  ({ ok: true; ms: number } & VerbResult) | { ok: false; error: string; message: string; cause?: string };

/** `message` is what the app would tell the user, and `cause` what a developer wants to know. */
export function failureReply(error: unknown): Reply {
  if (v.isValiError(error)) return { ok: false, error: 'badRequest', message: v.summarize(error.issues) };
  const { title, message } = describeError(createI18n('en').t, error);
  const { code, message: cause } = toFailure(error);
  return { ok: false, error: code, message: `${title}. ${message}`, cause };
}
