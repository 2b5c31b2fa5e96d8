// The layout library refuses or leaves out some things that Office shows. It is given a copy of such a file
// that says the same in terms that it knows. The copy is never saved.
import { OfficePackage } from '../../ooxml/package';
import { sourceOf, type Bytes, type ByteSource } from '../../page/context';

export type Rewrite = (office: OfficePackage) => Promise<Bytes>;

export async function rewritten(original: ByteSource, rewrites: Rewrite[]): Promise<ByteSource> {
  let source = original;
  for (const rewrite of rewrites) source = sourceOf(await rewrite(await OfficePackage.open(source)));
  return source;
}
