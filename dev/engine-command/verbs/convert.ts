import { convertEngine, TARGETS } from '@folio/contract/engine/convert';
import * as v from 'valibot';
import { verb } from '../verb';

export const convert = verb(
  { to: v.picklist(TARGETS), sheets: v.optional(v.array(v.string())), locale: v.optional(v.string()) },
  async (choices, { files, out, call }) => {
    const written = await call(convertEngine, 'convert', { ...choices, files, out });
    return { files: written.map(({ path }) => path) };
  },
);
