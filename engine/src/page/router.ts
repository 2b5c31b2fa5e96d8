import type { AppMessage, PageMessage } from '@folio/contract/engine/protocol';
import { EngineWorker } from './engine-worker';
import { Thread } from './thread';

const PAGE_THREAD = 'page';

/** Returns a function that hands each message of the app to the thread that it is meant for. */
export function createRouter(send: (message: PageMessage) => void): (message: AppMessage) => void {
  const page = new Thread(PAGE_THREAD, send);
  const workers = new Map<string, EngineWorker>();
  let workersStarted = 0;

  function workerFor(engineName: string): EngineWorker {
    const running = workers.get(engineName);
    if (running && !running.hasEnded) return running;
    // The number keeps a late answer for an ended worker from reaching the one that replaced it.
    const worker = new EngineWorker(`${engineName}-${++workersStarted}`, page.assets, send);
    workers.set(engineName, worker);
    return worker;
  }

  function threadNamed(name: string): Thread | EngineWorker | undefined {
    return name === PAGE_THREAD ? page : [...workers.values()].find((worker) => worker.threadName === name);
  }

  return (message) => {
    if (message.type === 'answer') threadNamed(message.thread)?.receive(message);
    else if (message.engine.runsIn === 'page') page.receive(message);
    else if (message.type === 'cancel') workers.get(message.engine.name)?.cancel(message.callId);
    else workerFor(message.engine.name).receive(message);
  };
}
