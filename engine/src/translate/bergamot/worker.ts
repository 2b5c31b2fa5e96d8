// The script of Bergamot's worker. The package's own worker fetches from the network, so only its wasm and its
// Emscripten glue are used. The build puts the glue in front of this file, as `runGlue`.
import type { Bytes } from '../../page/context';
import type { UnpackedFiles, WorkerReply, WorkerRequest } from './messages';

interface Vector<Item> {
  push_back: (item: Item) => void;
  get: (index: number) => Item;
  delete: () => void;
}

interface Memory {
  getByteArrayView: () => Int8Array;
}

interface Bergamot {
  asm: Record<string, (...operands: number[]) => unknown>;
  AlignedMemory: new (size: number, alignment: number) => Memory;
  AlignedMemoryList: new () => Vector<Memory>;
  VectorString: new () => Vector<string>;
  VectorResponseOptions: new () => Vector<object>;
  TranslationModel: new (
    config: string,
    model: Memory,
    shortlist: Memory,
    vocabs: Vector<Memory>,
    quality: null,
  ) => object;
  BlockingService: new (options: { cacheSize: number }) => {
    translate: (
      model: object,
      texts: Vector<string>,
      options: Vector<object>,
    ) => Vector<{ getTranslatedText: () => string; delete: () => void }>;
  };
}

/** Adds all of `Bergamot` to the object that it is given. */
declare function runGlue(module: object): void;

type Translate = (html: string[]) => string[];

/** Marian's options. Our own splitter knows abbreviations, so each text is taken as one sentence. */
const CONFIG = `
beam-size: 1
normalize: 1.0
word-penalty: 0
cpu-threads: 0
gemm-precision: int8shiftAlphaAll
skip-cost: true
alignment: soft
quiet: true
quiet-translation: true
ssplit-mode: sentence
max-length-break: 128
max-length-factor: 3.0
mini-batch-words: 1024
workspace: 128
`;

/** Only Firefox has these built in. The wasm exports its own version of each. */
const MATRIX_FUNCTIONS = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

function start(wasm: Bytes): Promise<Bergamot> {
  return new Promise((resolve, reject) => {
    const bergamot = {} as Bergamot;
    const matrixFunctions = Object.entries(MATRIX_FUNCTIONS).map(
      ([name, own]) => [name, (...operands: number[]) => bergamot.asm[own]?.(...operands)] as const,
    );
    const hooks = {
      instantiateWasm(
        imports: WebAssembly.Imports,
        accept: (instance: WebAssembly.Instance) => void,
      ): object {
        WebAssembly.instantiate(wasm, { ...imports, wasm_gemm: Object.fromEntries(matrixFunctions) })
          .then(({ instance }) => accept(instance))
          .catch(reject);
        return {};
      },
      onRuntimeInitialized: () => resolve(bergamot),
    };
    runGlue(Object.assign(bergamot, hooks));
  });
}

function load(bergamot: Bergamot, files: UnpackedFiles): Translate {
  function inMemory(bytes: Bytes | undefined, alignment: number): Memory {
    if (!bytes) throw new Error('The pack lacks a file.');
    const memory = new bergamot.AlignedMemory(bytes.length, alignment);
    memory.getByteArrayView().set(bytes);
    return memory;
  }
  const vocabs = new bergamot.AlignedMemoryList();
  for (const vocab of files.vocab ? [files.vocab] : [files.sourceVocab, files.targetVocab])
    vocabs.push_back(inMemory(vocab, 64));
  const model = new bergamot.TranslationModel(
    CONFIG,
    inMemory(files.model, 256),
    inMemory(files.shortlist, 64),
    vocabs,
    null,
  );
  const service = new bergamot.BlockingService({ cacheSize: 0 });

  return (html) => {
    const [texts, options] = [new bergamot.VectorString(), new bergamot.VectorResponseOptions()];
    for (const text of html) {
      texts.push_back(text);
      options.push_back({ html: /[<&]/.test(text), alignment: false, qualityScores: false });
    }
    const results = service.translate(model, texts, options);
    const responses = html.map((_, index) => results.get(index));
    const translations = responses.map((response) => response.getTranslatedText());
    for (const held of [texts, options, results, ...responses]) held.delete();
    return translations;
  };
}

let translate: Translate;

async function serve(request: WorkerRequest): Promise<WorkerReply> {
  try {
    if ('html' in request) return { html: translate(request.html) };
    translate = load(await start(request.wasm), request.files);
    return { html: [] };
  } catch (error) {
    return { error: String(error) };
  }
}

self.onmessage = async ({ data }: MessageEvent<WorkerRequest>) => self.postMessage(await serve(data));
