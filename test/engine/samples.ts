import type { CallEngine } from '@folio/app/src/engine/calls';
import { answerRecognition } from '@folio/app/src/engine/recognition';
import { inputFile, outputFolder } from '@folio/contract/engine/files';
import type { Samples } from '@folio/dev/self-test/engine-steps';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { tempFolder } from '../temp-folder';

const FOLDER = path.join(__dirname, '../../dev/samples');

/** The dev menu's sample of each format. */
export const samples = Object.fromEntries(
  ['pdf', 'docx', 'xlsx', 'pptx', 'jpg', 'txt'].map((extension) => {
    const name = readdirSync(FOLDER).find((each) => each.endsWith(`.${extension}`))!;
    return [extension, { ...inputFile(path.join(FOLDER, name)), extension }];
  }),
) as Samples;

/** Recognition has its own tests. Here it only has to answer. */
const recognition = answerRecognition({
  textRecognizer: {
    recognize: async () => [{ words: [{ text: 'BAUMARKT', box: { x: 50, y: 50, width: 200, height: 30 } }] }],
  },
});

/** What a step of the self-test works with. */
export function benchFor(page: { call: CallEngine }) {
  const call: CallEngine = (engine, method, params, options) =>
    page.call(engine, method, params, { answers: [recognition], ...options });
  return { call, samples, out: outputFolder(tempFolder()) };
}
