import * as v from 'valibot';

/** JSON in plain ASCII. It is one of the engine's assets, which keeps it out of the Hermes bundle. */
export const LICENCES_ASSET = 'licences.json';

export const licencesSchema = v.array(
  v.object({ name: v.string(), spdxId: v.optional(v.string()), text: v.string() }),
);
export type Licence = v.InferOutput<typeof licencesSchema>[number];
