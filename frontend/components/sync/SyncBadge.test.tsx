import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/dev/testing/renderWithProviders';

import { SyncBadge } from './SyncBadge';

describe('SyncBadge', () => {
  it.each([
    ['synced', false, 'Synced'],
    ['pending', false, 'Pending'],
    ['pending', true, 'Saving'],
    ['conflict', true, 'Conflict'],
  ] as const)('labels the state %s with isSaving %s as "%s"', async (state, isSaving, label) => {
    await renderWithProviders(<SyncBadge state={state} isSaving={isSaving} />);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('appends the suffix after a dot', async () => {
    await renderWithProviders(<SyncBadge state="synced" suffix="57.1 m²" />);
    expect(screen.getByText('Synced · 57.1 m²')).toBeOnTheScreen();
  });
});
