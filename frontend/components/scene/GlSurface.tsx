import { useIsFocused } from '@react-navigation/native';
import { Component, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { GlStage, ViewSize } from '@/services/gl';

import { GlContextView } from './GlContextView';

interface GlSurfaceProps {
  stage: GlStage;
  /** The device has no usable GL context. */
  onUnavailable: () => void;
}

/** expo-gl and three both throw when a context is missing or too old. */
class ContextErrorBoundary extends Component<{ onError: () => void; children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    this.props.onError();
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

/** Draws `stage` over its parent, on a transparent ground. Touches pass through it. */
export function GlSurface({ stage, onUnavailable }: GlSurfaceProps): ReactElement {
  // Android destroys the context of a covered screen without telling JavaScript.
  const isFocused = useIsFocused();
  const [size, setSize] = useState<ViewSize>({ width: 0, height: 0 });

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    if (width !== size.width || height !== size.height) setSize({ width, height });
  }

  return (
    <View testID="gl-surface" pointerEvents="none" style={StyleSheet.absoluteFill} onLayout={updateSize}>
      {isFocused && size.width > 0 && size.height > 0 && (
        <ContextErrorBoundary key={`${size.width}x${size.height}`} onError={onUnavailable}>
          <GlContextView stage={stage} size={size} onUnavailable={onUnavailable} />
        </ContextErrorBoundary>
      )}
    </View>
  );
}
