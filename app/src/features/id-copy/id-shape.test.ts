import { WHOLE_PHOTO } from '@folio/contract/engine/detect';
import { isSurelyTheId } from './id-shape';

test('a card is accepted even if it stands on end', () => {
  expect(isSurelyTheId({ crop: WHOLE_PHOTO, width: 540, height: 856 }, 'card')).toBe(true);
});

test('something square is not taken for a card', () => {
  expect(isSurelyTheId({ crop: WHOLE_PHOTO, width: 800, height: 800 }, 'card')).toBe(false);
});

test('an open passport is not taken for one of its pages', () => {
  expect(isSurelyTheId({ crop: WHOLE_PHOTO, width: 1250, height: 1760 }, 'passport')).toBe(false);
});
