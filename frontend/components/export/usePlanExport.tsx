import { useState, type ReactElement } from 'react';

import { useToast } from '@/components/ui';
import {
  createFileName,
  createPicturePage,
  createPrintHtml,
  createPrintPages,
  getPaperLayout,
  type ExportSubject,
  type PaperName,
} from '@/domain/export';
import { useUnits } from '@/hooks/account';
import { useServices } from '@/hooks/app/useServices';
import { useOpenPaywall } from '@/hooks/billing';
import { usePlanProducts } from '@/hooks/catalog';
import type { GlStage } from '@/services/gl';
import type { OutgoingFile } from '@/services/sharing';
import { selectBillingStatus } from '@/store/billing';
import { useAppStore } from '@/store/hooks';
import type { Plan } from '@/types/plan';

import { ScenePicture } from './ScenePicture';
import { useOffscreenCapture } from './useOffscreenCapture';

export type ExportRequest =
  { type: 'png' } | { type: 'pdf'; paperName: PaperName } | { type: 'scene'; stage: GlStage };

const PICTURE_PIXELS_PER_PAGE_UNIT = 2;

interface PlanExport {
  /** Must be rendered. */
  captureHost: ReactElement | null;
  runningType: ExportRequest['type'] | null;
  /** Makes the file and opens the system's share sheet, or else the Paywall. */
  exportPlan(request: ExportRequest): Promise<void>;
}

export function usePlanExport(plan: Plan, name: string): PlanExport {
  const { capture, sharing, getTimeMs } = useServices();
  const store = useAppStore();
  const products = usePlanProducts(plan);
  const units = useUnits();
  const openPaywall = useOpenPaywall();
  const showToast = useToast();
  const { host, captureContent, capturePage } = useOffscreenCapture();
  const [runningType, setRunningType] = useState<ExportRequest['type'] | null>(null);

  async function createFile(request: ExportRequest, subject: ExportSubject): Promise<OutgoingFile> {
    if (request.type === 'pdf') {
      const layout = getPaperLayout(plan, request.paperName);
      const html = createPrintHtml(name, createPrintPages(subject, layout), layout.sizePt);
      const bytes = await capture.printPdf(html, layout.sizePt);
      return { name: createFileName(name, 'pdf'), mimeType: 'application/pdf', bytes };
    }
    if (request.type === 'png') {
      const page = createPicturePage(subject);
      const bytes = await capturePage(page, Math.round(page.width * PICTURE_PIXELS_PER_PAGE_UNIT));
      return { name: createFileName(name, 'png'), mimeType: 'image/png', bytes };
    }
    const frame = await request.stage.captureFrame(capture.captureGlFrame);
    const bytes = await captureContent(frame.size.width, (onReady) => (
      <ScenePicture frame={frame} hasFooter={subject.hasFooter} onLoad={onReady} />
    ));
    return { name: createFileName(`${name} 3D`, 'png'), mimeType: 'image/png', bytes };
  }

  async function exportPlan(request: ExportRequest): Promise<void> {
    const capabilities = selectBillingStatus(store.getState())?.capabilities;
    if (!capabilities?.canExport) return openPaywall('export');
    if (runningType) return;
    setRunningType(request.type);
    try {
      const hasFooter = capabilities.hasExportFooter;
      await sharing.shareFile(
        await createFile(request, { plan, products, name, units, dateMs: getTimeMs(), hasFooter }),
      );
    } catch {
      showToast({
        message: 'The file couldn’t be made. Check that your phone has free space, then try again.',
      });
    } finally {
      setRunningType(null);
    }
  }

  return { captureHost: host, runningType, exportPlan };
}
