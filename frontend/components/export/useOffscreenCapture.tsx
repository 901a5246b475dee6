import { Portal } from '@gorhom/portal';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Page } from '@/domain/export';
import { useServices } from '@/hooks/app/useServices';

import { PageView } from './PageView';

const READY_TIMEOUT_MS = 10_000;

interface CaptureRequest {
  content: ReactElement;
  width: number;
}

export interface OffscreenCapture {
  /** Must be rendered. It holds the content while it is captured. */
  host: ReactElement | null;
  /** A PNG of the content, taken once it calls `onReady`. One capture runs at a time. */
  captureContent(width: number, render: (onReady: () => void) => ReactElement): Promise<ArrayBuffer>;
  capturePage(page: Page, widthPx: number): Promise<ArrayBuffer>;
}

function ReadyPage({
  page,
  width,
  onReady,
}: {
  page: Page;
  width: number;
  onReady: () => void;
}): ReactElement {
  useEffect(onReady, [onReady]);
  return <PageView page={page} width={width} />;
}

export function useOffscreenCapture(): OffscreenCapture {
  const { capture } = useServices();
  const viewRef = useRef<View>(null);
  const [request, setRequest] = useState<CaptureRequest | null>(null);

  async function captureContent(
    width: number,
    render: (onReady: () => void) => ReactElement,
  ): Promise<ArrayBuffer> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      await new Promise<void>((resolve, reject) => {
        timer = setTimeout(() => reject(new Error('The content did not become ready')), READY_TIMEOUT_MS);
        setRequest({ width, content: render(() => resolve()) });
      });
      // Native views are mounted on the frame after React commits them.
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      if (!viewRef.current) throw new Error('The capture host was unmounted');
      return await capture.captureView(viewRef.current);
    } finally {
      clearTimeout(timer);
      setRequest(null);
    }
  }

  return {
    host: request && (
      <Portal>
        <View aria-hidden style={styles.host}>
          <View ref={viewRef} collapsable={false} style={{ width: request.width }}>
            {request.content}
          </View>
        </View>
      </Portal>
    ),
    captureContent,
    capturePage(page, widthPx) {
      const width = widthPx / PixelRatio.get();
      return captureContent(width, (onReady) => <ReadyPage page={page} width={width} onReady={onReady} />);
    },
  };
}

// Left of the screen, and tall enough not to constrain the content.
const styles = StyleSheet.create({
  host: { position: 'absolute', top: 0, right: '100%', height: 4000, pointerEvents: 'none' },
});
