import {
  MAX_WATERMARK_LENGTH,
  MIN_PASSWORD_LENGTH,
  pdfToolsEngine,
  WATERMARK_OPACITY,
} from '@folio/contract/engine/pdf-tools';
import { asPdf, asProtectable } from '@folio/app/src/documents/as-pdf';
import { FolioError } from '@folio/contract/errors';
import * as v from 'valibot';
import { verb } from '../verb';

export const merge = verb({}, async (_, tools) => {
  const files = [];
  for (const file of tools.files) files.push(await asPdf(file, tools));
  const { path } = await tools.call(pdfToolsEngine, 'merge', { files, out: tools.out });
  return { files: [path] };
});

export const split = verb({ ranges: v.string() }, async ({ ranges }, tools) => {
  const file = await asPdf(tools.file, tools);
  const parts = await tools.call(pdfToolsEngine, 'split', { file, ranges, out: tools.out });
  return { files: parts.map((part) => part.file.path) };
});

export const watermark = verb(
  {
    text: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_WATERMARK_LENGTH)),
    opacity: v.optional(
      v.pipe(v.number(), v.minValue(WATERMARK_OPACITY.min), v.maxValue(WATERMARK_OPACITY.max)),
      0.3,
    ),
    angle: v.optional(v.number(), 45),
  },
  async (look, tools) => {
    const file = await asPdf(tools.file, tools);
    const { path } = await tools.call(pdfToolsEngine, 'watermark', { file, ...look, out: tools.out });
    return { files: [path] };
  },
);

export const protect = verb(
  { newPassword: v.pipe(v.string(), v.minLength(MIN_PASSWORD_LENGTH)) },
  async ({ newPassword }, tools) => {
    const file = await asProtectable(tools.file, tools);
    const { path } = await tools.call(pdfToolsEngine, 'protect', { file, newPassword, out: tools.out });
    return { files: [path] };
  },
);

export const shrink = verb({ maxBytes: v.pipe(v.number(), v.minValue(1)) }, async ({ maxBytes }, tools) => {
  const params = { file: await asPdf(tools.file, tools), maxBytes, out: tools.out };
  const { file, sizeBytes } = await tools.call(pdfToolsEngine, 'shrink', params);
  // Here the app asks whether the closest will do. A command has nobody to ask.
  if (sizeBytes > maxBytes)
    throw new FolioError('doesNotFit', `The smallest legible version has ${sizeBytes} bytes.`);
  return { files: [file.path] };
});
