import path from 'node:path';
import * as v from 'valibot';
import { DEFAULT_CEILINGS } from './quota/ceilings';
import type { RelaySettings } from './services';

const count = (fallback: number): v.GenericSchema<string | undefined, number> =>
  v.optional(v.pipe(v.string(), v.digits(), v.transform(Number)), String(fallback));

const bankCode = v.pipe(
  v.string(),
  v.transform((code) => code.replaceAll(' ', '').toUpperCase()),
);

/** The settings that don't concern the model or the mail server. */
export const serverEnvironmentSchema = v.object({
  DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//)),
  DATABASE_SCHEMA: v.optional(v.pipe(v.string(), v.regex(/^[a-z_][a-z0-9_]*$/)), 'folio'),
  RECEIPT_FOOTER: v.string(),
  BANK_HOLDER: v.string(),
  BANK_IBAN: v.pipe(bankCode, v.regex(/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/)),
  BANK_BIC: v.pipe(bankCode, v.bic()),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: count(8787),
  PROXY_HOPS: count(1),
  PACKS_DIR: v.optional(v.string(), path.join(__dirname, '..', 'packs')),
  DAILY_CALLS_PER_UNPAID_INSTALL: count(DEFAULT_CEILINGS.unpaidInstall),
  DAILY_CALLS_PER_PAID_INSTALL: count(DEFAULT_CEILINGS.paidInstall),
  DAILY_CALLS_PER_ADDRESS: count(DEFAULT_CEILINGS.address),
  DAILY_UNPAID_CALLS: count(DEFAULT_CEILINGS.allUnpaid),
});

export const environmentSchema = v.object({
  ...serverEnvironmentSchema.entries,
  ANTHROPIC_API_KEY: v.string(),
  ANTHROPIC_BASE_URL: v.optional(v.pipe(v.string(), v.url())),
  ANTHROPIC_MODEL: v.optional(v.string(), 'claude-sonnet-5-6'),
  SMTP_URL: v.pipe(v.string(), v.regex(/^smtps?:\/\//)),
  MAIL_FROM: v.pipe(v.string(), v.includes('@')),
});
export type Environment = v.InferOutput<typeof environmentSchema>;

/** Throws one error that names every setting which is missing or not valid, and none of their values. */
export function readEnvironment<Schema extends v.GenericSchema>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): v.InferOutput<Schema> {
  const filled = Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));
  const parsed = v.safeParse(schema, filled, { abortPipeEarly: true });
  if (parsed.success) return parsed.output;

  const names = parsed.issues.map((issue) => String(v.getDotPath(issue)));
  const problems = names.map((name) => `  ${name} is ${name in filled ? 'not valid' : 'missing'}`);
  throw new Error(['Check these settings against docs/relay.md:', ...problems].join('\n'));
}

export function settingsFrom(environment: v.InferOutput<typeof serverEnvironmentSchema>): RelaySettings {
  return {
    bank: { holder: environment.BANK_HOLDER, iban: environment.BANK_IBAN, bic: environment.BANK_BIC },
    receiptFooter: environment.RECEIPT_FOOTER,
    proxyHops: environment.PROXY_HOPS,
    packsFolder: environment.PACKS_DIR,
    ceilings: {
      unpaidInstall: environment.DAILY_CALLS_PER_UNPAID_INSTALL,
      paidInstall: environment.DAILY_CALLS_PER_PAID_INSTALL,
      address: environment.DAILY_CALLS_PER_ADDRESS,
      allUnpaid: environment.DAILY_UNPAID_CALLS,
    },
  };
}
