import { getStrokeOpacity, type StrokeShape } from './shape';

export type StrokeStyle = Pick<StrokeShape, 'widthPx' | 'dashPx' | 'opacity' | 'minScale'>;

export interface StrokeProps {
  strokeWidth: number;
  strokeOpacity: number;
  strokeDasharray?: number[];
}

/**
 * SVG props, in plan units, that give a stroke its screen size at `scale`. `vectorEffect` is no substitute:
 * react-native-svg leaks a copy of the path on each iOS redraw when it is set.
 */
export function getStrokeProps(style: StrokeStyle, scale: number): StrokeProps {
  'worklet';
  const strokeOpacity = getStrokeOpacity(style, scale);
  // A width of zero lets the renderer skip a stroke that has faded out.
  const strokeWidth = strokeOpacity === 0 ? 0 : style.widthPx / scale;
  if (!style.dashPx) return { strokeWidth, strokeOpacity };
  return { strokeWidth, strokeOpacity, strokeDasharray: [style.dashPx[0] / scale, style.dashPx[1] / scale] };
}
