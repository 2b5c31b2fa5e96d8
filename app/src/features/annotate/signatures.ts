import * as v from 'valibot';
import type { Storage } from '../../storage/storage';

/** Under the app's root, so that signatures stay out of cloud backups as documents do. */
const FILE = 'signatures.json';

const signatureSchema = v.object({ id: v.string(), svgPath: v.string(), createdAt: v.string() });

export type Signature = v.InferOutput<typeof signatureSchema>;

/** Newest first. */
export async function readSignatures(storage: Storage): Promise<Signature[]> {
  return (await storage.readJson(FILE, v.array(signatureSchema))) ?? [];
}

export async function addSignature(storage: Storage, svgPath: string): Promise<void> {
  const signature: Signature = { id: storage.newId(), svgPath, createdAt: new Date().toISOString() };
  await storage.writeJson(FILE, [signature, ...(await readSignatures(storage))]);
}

export async function deleteSignature(storage: Storage, { id }: Signature): Promise<void> {
  const others = (await readSignatures(storage)).filter((signature) => signature.id !== id);
  await storage.writeJson(FILE, others);
}
