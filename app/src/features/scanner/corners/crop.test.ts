import { WHOLE_PHOTO } from '@folio/contract/engine/detect';
import { reachOf, withCornerAt } from './crop';

test('a corner stops at the edge of the photo', () => {
  expect(withCornerAt(WHOLE_PHOTO, 0, { x: -0.5, y: 0.2 }, reachOf())[0]).toEqual({ x: 0, y: 0.2 });
});

test('a corner can’t be dragged so far that the page folds', () => {
  expect(withCornerAt(WHOLE_PHOTO, 0, { x: 0.8, y: 0.8 }, reachOf())).toBe(WHOLE_PHOTO);
});

test('a corner that was found outside the photo can be reached', () => {
  const [, ...others] = WHOLE_PHOTO;

  expect(reachOf([{ x: -0.25, y: 0.1 }, ...others])).toEqual({ x: -0.25, y: 0, width: 1.25, height: 1 });
});
