import * as v from 'valibot';
import { runCommand } from '../command';
import { environmentSchema, readEnvironment } from '../environment';
import { packsCommand } from './packs-command';

runCommand(async () => {
  const { PACKS_DIR } = readEnvironment(v.pick(environmentSchema, ['PACKS_DIR']), process.env);
  await packsCommand(PACKS_DIR, process.argv.slice(2), console.log);
});
