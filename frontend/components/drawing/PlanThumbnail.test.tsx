import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { darkTheme, lightTheme, ThemeContext } from '@/components/ui';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { createSingleRoomPlan, createSymbolPlan, withRoom } from '@/domain/drawing/testing/samplePlans';
import { EMPTY_PLAN } from '@/domain/plan';

import { FloorPreview, PlanThumbnail } from '.';

async function renderPaths(element: ReactElement, theme = lightTheme) {
  await renderWithProviders(<ThemeContext value={theme}>{element}</ThemeContext>, {
    route: null,
    isSignedIn: false,
  });
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props);
}

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('walls follow the %s theme while a floor keeps its true colour', async (_, theme) => {
  const plan = withRoom(createSingleRoomPlan(), 200, 150, { floorColor: '#AA2222' });
  const paths = await renderPaths(<PlanThumbnail plan={plan} width={160} height={120} />, theme);
  expect(paths.map((path) => path.fill)).toEqual(['#AA2222', theme.colors.wall]);
});

test('a plan with every symbol is a few paths', async () => {
  const paths = await renderPaths(<PlanThumbnail plan={createSymbolPlan()} width={160} height={120} />);
  expect(paths.length).toBeLessThan(35);
});

test('an empty plan shows the outline of a room to draw', async () => {
  const paths = await renderPaths(<PlanThumbnail plan={EMPTY_PLAN} width={160} height={120} />);
  expect(paths.map((path) => path.stroke)).toContain(lightTheme.colors.accent);
});

test.each([
  ['plain', 1],
  ['herringbone', 2],
] as const)('a preview of a %s floor has %d paths, the first in its colour', async (material, pathCount) => {
  const paths = await renderPaths(
    <FloorPreview material={material} color="#AA2222" width={56} height={56} />,
  );
  expect(paths).toHaveLength(pathCount);
  expect(paths[0].fill).toBe('#AA2222');
});
