import { boxBetween } from './black-box';

test('a drag in any direction gives the box between its ends', () => {
  expect(boxBetween({ x: 0.75, y: 0.5 }, { x: 0.25, y: 0.25 })).toEqual({
    x: 0.25,
    y: 0.25,
    width: 0.5,
    height: 0.25,
  });
});

test('a level stroke is as high as a line of print', () => {
  expect(boxBetween({ x: 0.1, y: 0.5 }, { x: 0.4, y: 0.5 }).height * 54).toBeGreaterThan(5);
});

test('a drag past the edge ends there', () => {
  expect(boxBetween({ x: 0.5, y: 0.5 }, { x: 1.5, y: -1 })).toEqual({
    x: 0.5,
    y: 0,
    width: 0.5,
    height: 0.5,
  });
});
