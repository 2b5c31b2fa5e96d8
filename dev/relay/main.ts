import { runCommand } from '../../relay/src/command';
import { openDatabase } from '../../relay/src/database/connect';
import { readEnvironment, serverEnvironmentSchema, settingsFrom } from '../../relay/src/environment';
import { createLog } from '../../relay/src/log';
import type { Mailer } from '../../relay/src/mail/mailer';
import { runUntilSignalled, serveRelay } from '../../relay/src/server';
import type { RelayServices } from '../../relay/src/services';
import { DEV_ENVIRONMENT } from './environment';
import { createDevRelay } from './routes';
import { standInModel } from './stand-in-model';

const terminalMailer: Mailer = {
  send({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
    return Promise.resolve();
  },
};

runCommand(async () => {
  const environment = readEnvironment(serverEnvironmentSchema, { ...DEV_ENVIRONMENT, ...process.env });
  const log = createLog();
  const services: RelayServices = {
    log,
    database: await openDatabase({ url: environment.DATABASE_URL, schema: environment.DATABASE_SCHEMA }, log),
    model: standInModel,
    mailer: terminalMailer,
    now: () => new Date(),
    settings: settingsFrom(environment),
  };
  const address = { host: environment.HOST, port: environment.PORT };
  await runUntilSignalled(await serveRelay(createDevRelay(services), services, address));
});
