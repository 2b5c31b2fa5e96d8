import { setTimeout } from 'node:timers/promises';
import { fewAtOnce } from './few-at-once';

test('results are in the order of the items, whichever ends first', async () => {
  expect(await fewAtOnce([9, 1, 2], 2, (ms) => setTimeout(ms, ms))).toEqual([9, 1, 2]);
});

test('a failure lets the work under way end, and begins no more', async () => {
  const ended = [];
  const work = async (name) => {
    if (name === 'failing') throw new Error(name);
    ended.push(await setTimeout(1, name));
  };

  await expect(fewAtOnce(['under way', 'failing', 'waiting'], 2, work)).rejects.toThrow('failing');

  expect(ended).toEqual(['under way']);
});
