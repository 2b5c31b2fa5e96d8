import { Shutter } from './shutter';

const SHOT_MS = 1000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Numbers its shots, and refuses a second while one is in flight, as iOS does. */
function slowShutter() {
  let count = 0;
  let isBusy = false;
  return new Shutter(async () => {
    if (isBusy) throw new Error('Camera is not ready');
    const name = `shot ${++count}`;
    isBusy = true;
    await new Promise((resolve) => setTimeout(resolve, SHOT_MS));
    isBusy = false;
    return { glimpse: async () => name, saveTo: jest.fn(), release: jest.fn() };
  });
}

async function tapDuringGlimpse(afterMs: number) {
  const shutter = slowShutter();
  const glimpse = shutter.glimpse();
  await jest.advanceTimersByTimeAsync(afterMs);
  const pressed = shutter.press();
  await jest.runAllTimersAsync();
  return { outline: await glimpse, page: await (await pressed).glimpse() };
}

test('a tap adopts a shot that has only just begun', async () => {
  expect(await tapDuringGlimpse(100)).toEqual({ outline: undefined, page: 'shot 1' });
});

test('a tap follows a shot that began well before it', async () => {
  expect(await tapDuringGlimpse(800)).toEqual({ outline: 'shot 1', page: 'shot 2' });
});

test('a shot that fails is reported as the camera’s failure', async () => {
  const shutter = new Shutter(() => Promise.reject(new Error('In use')));

  await expect(shutter.press()).rejects.toMatchObject({ code: 'cameraFailed' });
});
