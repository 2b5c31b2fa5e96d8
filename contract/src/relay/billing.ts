import * as v from 'valibot';
import { METERS, PAID_TIERS, PERIODS, TIERS } from './tiers';

const MAX_EMAIL_CHARS = 254;
const MAX_TYPED_CODE_CHARS = 100;

const timestamp = v.pipe(v.string(), v.isoTimestamp());
const plan = { tier: v.picklist(PAID_TIERS), period: v.picklist(PERIODS) };

/** Prices are in cents of a euro, with tax. */
export const productsSchema = v.object({
  currency: v.literal('EUR'),
  products: v.array(v.object({ ...plan, priceCents: v.number(), trialDays: v.number() })),
});
export type Products = v.InferOutput<typeof productsSchema>;
export type Product = Products['products'][number];

const bankAccountSchema = v.object({ holder: v.string(), iban: v.string(), bic: v.string() });
export type BankAccount = v.InferOutput<typeof bankAccountSchema>;

const invoiceSchema = v.object({
  ...plan,
  /** What the subscriber writes on the bank transfer. */
  reference: v.string(),
  amountCents: v.number(),
  isRenewal: v.boolean(),
  paymentFailed: v.boolean(),
  bank: bankAccountSchema,
});
export type Invoice = v.InferOutput<typeof invoiceSchema>;

const usageCounterSchema = v.object({
  feature: v.picklist(METERS),
  /** Like "2027-01". */
  month: v.string(),
  used: v.number(),
  limit: v.number(),
});

/** The reply to `GET /entitlement`, and to checkout, cancel and restore. */
export const entitlementSchema = v.object({
  customerRef: v.string(),
  tier: v.picklist(TIERS),
  period: v.nullable(v.picklist(PERIODS)),
  status: v.picklist(['none', 'trial', 'active', 'grace', 'expired']),
  trialEndsAt: v.nullable(timestamp),
  /** When `tier` ends unless more is paid, and the tier that follows then. */
  endsAt: v.nullable(timestamp),
  nextTier: v.picklist(TIERS),
  cancelled: v.boolean(),
  /** The tiers for which checkout would start a trial. */
  trialOffers: v.array(v.picklist(PAID_TIERS)),
  invoice: v.nullable(invoiceSchema),
  recoveryCode: v.nullable(v.string()),
  usage: v.array(usageCounterSchema),
  resetsAt: timestamp,
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const emailSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_EMAIL_CHARS), v.rfcEmail());

export const installRequestSchema = v.object({ installId: v.string() });

export const checkoutRequestSchema = v.object({
  ...installRequestSchema.entries,
  ...plan,
  /** Where receipts go, and in which language. */
  email: v.optional(emailSchema),
  language: v.optional(v.picklist(['en', 'de']), 'en'),
});
export type CheckoutRequest = v.InferOutput<typeof checkoutRequestSchema>;
export type ReceiptLanguage = CheckoutRequest['language'];

export const restoreRequestSchema = v.object({
  ...installRequestSchema.entries,
  recoveryCode: v.optional(v.pipe(v.string(), v.maxLength(MAX_TYPED_CODE_CHARS))),
});
