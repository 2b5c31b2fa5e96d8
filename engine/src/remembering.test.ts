import { loadingOnce } from './remembering';

test('what has been loaded is not loaded again', async () => {
  const once = loadingOnce();
  await once('font', async () => 'first');

  expect(await once('font', async () => 'second')).toBe('first');
});

test('a load that failed is tried again', async () => {
  const once = loadingOnce();
  await expect(once('font', () => Promise.reject(new Error('The disk is full.')))).rejects.toThrow();

  expect(await once('font', async () => 'second')).toBe('second');
});
