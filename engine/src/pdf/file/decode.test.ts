import { deflateSync } from 'node:zlib';
import { decodedData } from './decode';
import { Dict, Stream } from './objects';

test('each filter of a stream is undone with its own settings', () => {
  const rowsAsDifferences = Uint8Array.of(2, 10, 20, 2, 1, 1);
  const stream = new Stream(Buffer.from(`${deflateSync(rowsAsDifferences).toString('hex')}>`), {
    Filter: ['ASCIIHexDecode', 'FlateDecode'],
    DecodeParms: [null, new Dict({ Predictor: 12, Columns: 2 })],
  });

  expect([...decodedData(stream)]).toEqual([10, 20, 11, 21]);
});

test('a small stream that would inflate past the limit is refused', () => {
  const packedTwice = deflateSync(deflateSync(Buffer.alloc(201_000_000), { level: 1 }));
  const stream = new Stream(packedTwice, { Filter: ['FlateDecode', 'FlateDecode'] });

  expect(() => decodedData(stream)).toThrow('inflatesTooFar');
});
