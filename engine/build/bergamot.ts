import { readFile } from 'node:fs/promises';
import { WASM_ASSET, WORKER_ASSET } from '../src/translate/bergamot/messages';
import type { Asset } from './asset';
import { bundleScript } from './bundles';

const GLUE = require.resolve('@browsermt/bergamot-translator/worker/bergamot-translator-worker.js');

/** The glue is no module and fails in strict mode, so it is not bundled but put in front, as a function. */
export async function bergamotAssets(): Promise<Asset[]> {
  const [glue, wasm, worker] = await Promise.all([
    readFile(GLUE, 'utf8'),
    readFile(GLUE.replace(/js$/, 'wasm')),
    bundleScript('translate/bergamot/worker.ts'),
  ]);
  return [
    { name: WORKER_ASSET, bytes: Buffer.from(`function runGlue(Module) {\n${glue}\n}\n${worker}`) },
    { name: WASM_ASSET, bytes: wasm },
  ];
}
