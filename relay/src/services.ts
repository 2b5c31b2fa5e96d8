import type { BankAccount } from '@folio/contract/relay/billing';
import type { Logger } from 'pino';
import type { Model } from './ai/model';
import type { Database } from './database/connect';
import type { Mailer } from './mail/mailer';
import type { DailyCeilings } from './quota/ceilings';

export interface RelaySettings {
  bank: BankAccount;
  /** Closes each receipt: the operator's name, address and tax details. */
  receiptFooter: string;
  ceilings: DailyCeilings;
  /** How many of the operator's own proxies stand in front of the relay, each adding to `X-Forwarded-For`. */
  proxyHops: number;
  packsFolder: string;
}

/** All that the relay needs from outside. It keeps no state of its own. */
export interface RelayServices {
  database: Database;
  model: Model;
  mailer: Mailer;
  log: Logger;
  now: () => Date;
  settings: RelaySettings;
}
