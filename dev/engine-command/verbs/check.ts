import { worded } from '@folio/app/src/features/final-check/findings';
import { createI18n } from '@folio/app/src/i18n/i18n';
import { checkEngine } from '@folio/contract/engine/check';
import { verb } from '../verb';

export const check = verb({}, async (_, { file, call }) => ({
  findings: worded(createI18n('en').t, await call(checkEngine, 'applyRules', { file })),
}));
