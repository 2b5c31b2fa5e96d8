import type { TextRecognizer } from '@folio/app/src/services/text-recognizer';
import type { RecognizedLine } from '@folio/contract/engine/recognition';
import { createWorker, OEM, PSM, type Line, type Worker, type WorkerOptions } from 'tesseract.js';

export interface Tesseract extends TextRecognizer {
  stop: () => Promise<void>;
}

/** tesseract.js in the place of the phone's text recognition. `paths` keep it from fetching anything from a CDN. */
export function tesseract(paths: () => Partial<WorkerOptions>): Tesseract {
  let worker: Promise<Worker> | undefined;

  async function start(): Promise<Worker> {
    const started = await new Promise<Worker>((resolve, reject) => {
      // Without an error handler, tesseract.js throws outside any promise, and a failed start never settles.
      const options = { ...paths(), cacheMethod: 'none', errorHandler: reject };
      createWorker(['deu', 'eng'], OEM.LSTM_ONLY, options).then(resolve, reject);
    });
    await started.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
    return started;
  }

  return {
    async recognize(jpeg) {
      const started = await (worker ??= start());
      const { data } = await started.recognize(
        `data:image/jpeg;base64,${jpeg}`,
        {},
        { blocks: true, text: false },
      );
      const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
      return paragraphs.flatMap((paragraph) => paragraph.lines).map(recognizedLine);
    },
    stop: async () => void (await (await worker)?.terminate()),
  };
}

function recognizedLine({ words }: Line): RecognizedLine {
  return {
    words: words.map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text,
      box: { x: x0, y: y0, width: x1 - x0, height: y1 - y0 },
    })),
  };
}
