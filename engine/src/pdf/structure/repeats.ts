import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { groupBy } from '../../group-by';
import { isDict, isStream, type PdfValue, type Stream } from '../file/objects';
import type { Pdf } from '../file/pdf';
import { objectSyntax } from '../file/syntax';
import { containersOf } from './graph';

/** Keeps one of each set of equal streams, such as the fonts and logos of merged letters. */
export function shareRepeatedStreams(pdf: Pdf): void {
  const containers = containersOf(pdf);
  const numbers = new Map(containers.map((container, index) => [container, index]));
  const describe = (stream: Stream): string =>
    stream.data.length + objectSyntax(stream, { numberOf: (object) => numbers.get(object) ?? 0 });

  const firstOfItsKind = new Map<PdfValue, Stream | undefined>();
  for (const alike of groupBy(containers.filter(isStream), describe).values()) {
    if (alike.length === 1) continue;
    for (const equal of groupBy(alike, ({ data }) => bytesToHex(sha256(data))).values()) {
      for (const stream of equal) firstOfItsKind.set(stream, equal[0]);
    }
  }

  const shared = (value: PdfValue): PdfValue => firstOfItsKind.get(value) ?? value;
  for (const container of containers) {
    if (isDict(container)) container.entries.forEach((value, key) => container.set(key, shared(value)));
    else container.forEach((value, index) => (container[index] = shared(value)));
  }
}
