import { runCommand } from './command';
import { environmentSchema, readEnvironment } from './environment';
import { productionServices } from './production';
import { createRelay } from './relay';
import { runUntilSignalled, serveRelay } from './server';

runCommand(async () => {
  const environment = readEnvironment(environmentSchema, process.env);
  const services = await productionServices(environment);
  const address = { host: environment.HOST, port: environment.PORT };
  await runUntilSignalled(await serveRelay(createRelay(services), services, address));
});
