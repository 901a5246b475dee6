import { getContrastRatio } from '@/domain/colors';

import { darkColors, lightColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

const GROUNDS_BY_TEXT_ROLE = {
  text: ['screen', 'card', 'field', 'thumb', 'accentTint', 'warningTint', 'dangerTint', 'aiTint'],
  secondaryText: ['screen', 'card', 'field', 'track', 'aiTint', 'canvas'],
  placeholderText: ['card', 'field'],
  accent: ['screen', 'card'],
  accentText: ['accentTint'],
  onAccent: ['accent'],
  ai: ['card', 'aiTint'],
  warning: ['card'],
  dangerText: ['screen', 'card', 'dangerTint'],
  onInverse: ['inverse'],
  accentOnInverse: ['inverse'],
};

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text meets WCAG AA on each of its grounds', (_theme, colors) => {
  const failingPairs = Object.entries(GROUNDS_BY_TEXT_ROLE).flatMap(([textRole, grounds]) =>
    grounds
      .filter((ground) => getContrastRatio(colors[textRole], colors[ground]) < MIN_TEXT_CONTRAST)
      .map((ground) => `${textRole} on ${ground}`),
  );
  expect(failingPairs).toEqual([]);
});
