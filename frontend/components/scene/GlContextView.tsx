import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { GlRenderer, type GlStage, type ViewSize } from '@/services/gl';

/** A phone reports no error when it cannot create a context: it never delivers one. */
const CONTEXT_TIMEOUT_MS = 8000;

interface GlContextViewProps {
  stage: GlStage;
  /** Must not change: expo-gl fixes the size of the drawing buffer when it creates the context. */
  size: ViewSize;
  onUnavailable: () => void;
}

/** Keeps a renderer on the view's current context. Android replaces the context when its surface returns. */
export function GlContextView({ stage, size, onUnavailable }: GlContextViewProps): ReactElement {
  const { appActivity } = useServices();
  const [context, setContext] = useState<{ gl: ExpoWebGLRenderingContext } | null>(null);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!context) {
      const timer = setTimeout(() => reportUnavailable(), CONTEXT_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    const renderer = new GlRenderer(context.gl, stage, size);
    const unsubscribe = appActivity.subscribe((isActive) => renderer.setPaused(!isActive));
    return () => {
      unsubscribe();
      renderer.dispose();
    };
  }, [context, stage, size, appActivity]);

  return <GLView style={size} onContextCreate={(gl) => setContext({ gl })} />;
}
