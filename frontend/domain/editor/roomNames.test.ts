import { createTwoBedroomFlat } from '@/domain/templates';

import { getRoomNameSuggestions, normalizeRoomLabel } from './roomNames';

test('a suggested name that is in use gets a number', () => {
  expect(getRoomNameSuggestions(createTwoBedroomFlat(), 'indoor')).toContain('Bedroom 2');
});

test('blank text removes a label', () => {
  expect(normalizeRoomLabel(' \n ')).toBeNull();
});
