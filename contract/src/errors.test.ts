import { toFailure } from './errors';

test('a reader that runs out of stack fails for a reason that users are told', async () => {
  const readNested = (depth: number): number => 1 + readNested(depth + 1);

  expect(await Promise.resolve(0).then(readNested).catch(toFailure)).toMatchObject({
    code: 'nestedTooDeeply',
  });
});
