import { heldInMemory } from '@folio/test/engine/context';
import { unclearFailures } from '@folio/test/engine/unclear-failures';
import { byteMutations } from '@folio/test/fixtures/mutations';
import { zip } from '@folio/test/fixtures/zip';
import { calls } from './archive';

test('an archive with damaged bytes gives the very files that went in, or a clear error', async () => {
  async function unpack(content: Uint8Array) {
    const { context, file: archive, out } = heldInMemory('txt', content);
    let unpacked = '';
    context.append = async (_out, _name, bytes) => (unpacked += Buffer.from(bytes));
    const listing = await calls.readListing({ archive }, context);
    await calls.unpack({ archive, names: ['1/Offer.txt'], out }, context);
    expect([listing, unpacked]).toEqual(['{"version":1}', 'Total: 100']);
  }
  const archive = zip({ 'library.json': '{"version":1}', '1/Offer.txt': 'Total: 100' });

  expect(await unclearFailures(byteMutations(archive), unpack, 100)).toEqual([]);
});
