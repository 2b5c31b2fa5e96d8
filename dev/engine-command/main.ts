// Reads one JSON request a line and prints one JSON reply a line. See docs/testing.md.
import { createInterface } from 'node:readline';
import * as v from 'valibot';
import { EngineCommand } from './command';
import { failureReply } from './reply';

const jsonLine = v.pipe(v.string(), v.parseJson());

async function answerRequests(): Promise<void> {
  const command = await EngineCommand.start();
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    const reply = await v.parseAsync(jsonLine, line).then((request) => command.run(request), failureReply);
    console.log(JSON.stringify(reply));
  }
  await command.stop();
}

void answerRequests();
