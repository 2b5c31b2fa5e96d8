// The layout library refuses or leaves out some things that Office shows. It is given a copy of such a file
// that says the same in terms that it knows. The copy is never saved.
import { OfficePackage } from '../../ooxml/package';
import { sourceOf, type Bytes, type ByteSource } from '../../page/context';

/** Gives the copy, or nothing where the file is fine as it is. */
export type Rewrite = (office: OfficePackage) => Promise<Bytes | undefined>;

export async function rewritten(original: ByteSource, rewrites: Rewrite[]): Promise<ByteSource> {
  let source = original;
  for (const rewrite of rewrites) {
    const copy = await rewrite(await OfficePackage.open(source));
    if (copy) source = sourceOf(copy);
  }
  return source;
}
