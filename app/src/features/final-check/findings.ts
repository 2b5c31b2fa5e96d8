import type { RuleFinding } from '@folio/contract/engine/check';
import { findingSchema as modelFindingSchema } from '@folio/contract/relay/ai-results';
import * as v from 'valibot';
import type { ResultKind } from '../../ai/kept-result';
import type { Translate } from '../../i18n/i18n';

const findingSchema = v.object({
  ...v.omit(modelFindingSchema, ['paragraph']).entries,
  location: v.object({ page: v.number(), paragraph: v.number() }),
});

export type CheckFinding = v.InferOutput<typeof findingSchema>;

/** A free check is kept apart, so that it never replaces one that was paid for. */
export function keptFindings(isPartial: boolean): ResultKind<CheckFinding[]> {
  return { name: isPartial ? 'partial-check' : 'check', schema: v.array(findingSchema) };
}

export function worded(t: Translate, findings: RuleFinding[]): CheckFinding[] {
  return findings.map(({ rule, details, ...finding }) => ({
    ...finding,
    message: t(`finalCheck.messages.${rule}`, { replace: details }),
  }));
}

/** In the document's order. What both have found is told once, in the rule's words. */
export function combined(byRules: CheckFinding[], byModel: CheckFinding[]): CheckFinding[] {
  const isSame = (a: CheckFinding, b: CheckFinding): boolean =>
    a.type === b.type &&
    a.location.paragraph === b.location.paragraph &&
    (a.quote.includes(b.quote) || b.quote.includes(a.quote));
  const added = byModel.filter((finding) => !byRules.some((other) => isSame(finding, other)));
  return [...byRules, ...added].sort((a, b) => a.location.paragraph - b.location.paragraph);
}
