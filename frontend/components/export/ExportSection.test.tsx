import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@/dev/testing/createTestServices';
import { renderWithProviders } from '@/dev/testing/renderWithProviders';
import { createSingleRoomPlan } from '@/domain/drawing/testing/samplePlans';
import { FOOTER_TEXT } from '@/domain/export';
import { EMPTY_PLAN } from '@/domain/plan';
import type { Tier } from '@/types/billing';

import { ExportSection } from './ExportSection';

async function renderSection(tier: Tier, content = createSingleRoomPlan()) {
  const testServices = createTestServices({ tier });
  const id = testServices.api.addPlan(testServices.user.id, { name: 'Maple "Street"', content });
  const shareFile = jest.spyOn(testServices.services.sharing, 'shareFile');
  const printPdf = jest.spyOn(testServices.services.capture, 'printPdf');
  const result = await renderWithProviders(<ExportSection planId={id} />, { testServices });
  return { ...result, shareFile, printPdf };
}

async function choosePdfPaper(paperName: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'PDF to scale' }));
  fireEvent.press(await screen.findByText(paperName));
}

it('shares a PNG named after the plan', async () => {
  const { shareFile } = await renderSection('starter');
  fireEvent.press(await screen.findByRole('button', { name: 'PNG' }));
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(shareFile.mock.calls[0][0]).toMatchObject({ name: 'Maple "Street".png', mimeType: 'image/png' });
});

it('prints on the chosen paper, with the footer below Professional', async () => {
  const { shareFile, printPdf } = await renderSection('plus');
  await choosePdfPaper('A3');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(printPdf).toHaveBeenCalledWith(expect.stringContaining(FOOTER_TEXT), { width: 1191, height: 842 });
});

it('exports offline and with no footer on Professional', async () => {
  const { shareFile, printPdf, api } = await renderSection('professional');
  await screen.findByRole('button', { name: 'PNG' });
  api.setReachable(false);
  await choosePdfPaper('A4');
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  expect(printPdf.mock.calls[0][0]).not.toContain(FOOTER_TEXT);
});

it('opens the Paywall on the free tier', async () => {
  const { getCurrentRoute } = await renderSection('free');
  fireEvent.press(await screen.findByRole('button', { name: 'PDF to scale' }));
  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'export' } });
});

it('reports a file that could not be made', async () => {
  const { printPdf } = await renderSection('starter');
  printPdf.mockRejectedValue(new Error('No space left on device'));
  await choosePdfPaper('A4');
  expect(await screen.findByText(/The file couldn’t be made/)).toBeOnTheScreen();
});

it('has nothing to export from an empty plan', async () => {
  await renderSection('starter', EMPTY_PLAN);
  expect(await screen.findByText(/Draw a wall first/)).toBeOnTheScreen();
});
