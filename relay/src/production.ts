import { claude } from './ai/claude';
import { openDatabase } from './database/connect';
import { settingsFrom, type Environment } from './environment';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import type { RelayServices } from './services';

export async function productionServices(environment: Environment): Promise<RelayServices> {
  const log = createLog();
  return {
    log,
    database: await openDatabase({ url: environment.DATABASE_URL, schema: environment.DATABASE_SCHEMA }, log),
    model: claude({
      apiKey: environment.ANTHROPIC_API_KEY,
      baseUrl: environment.ANTHROPIC_BASE_URL,
      model: environment.ANTHROPIC_MODEL,
    }),
    mailer: smtpMailer({ url: environment.SMTP_URL, from: environment.MAIL_FROM }),
    now: () => new Date(),
    settings: settingsFrom(environment),
  };
}
