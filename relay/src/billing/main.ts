import { runCommand } from '../command';
import { environmentSchema, readEnvironment } from '../environment';
import { productionServices } from '../production';
import { invoicesCommand } from './invoices-command';

runCommand(async () => {
  const services = await productionServices(readEnvironment(environmentSchema, process.env));
  console.log(await invoicesCommand(services, process.argv.slice(2)));
  await services.database.destroy();
});
