import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { getFieldSegment, type RoomShapeField } from '@/domain/editor';
import { getRoomShapeOutline, type RoomShape } from '@/domain/edits';
import type { Point } from '@/domain/geometry';

const MARGIN = 7;

interface RoomShapeDiagramProps {
  shape: RoomShape;
  activeField: RoomShapeField;
  size: number;
}

/** The shape in proportion, with the size that is being typed in the accent colour. */
export function RoomShapeDiagram({ shape, activeField, size }: RoomShapeDiagramProps): ReactElement {
  const { colors } = useTheme();
  const { widthCm, depthCm } = shape;
  const outline = getRoomShapeOutline(shape);
  // While a notch is too large for the room, the diagram shows the overall size alone.
  const corners = outline ?? getRoomShapeOutline({ type: 'rectangle', widthCm, depthCm }) ?? [];
  const scale = (size - 2 * MARGIN) / Math.max(widthCm, depthCm);
  const toDiagramPoint = ({ x, y }: Point): Point => ({
    x: size / 2 + (x - widthCm / 2) * scale,
    y: size / 2 + (y - depthCm / 2) * scale,
  });
  const [start, end] = getFieldSegment(shape, activeField).map(toDiagramPoint);

  return (
    <Svg width={size} height={size} aria-hidden>
      <Polygon
        points={corners
          .map(toDiagramPoint)
          .map(({ x, y }) => `${x},${y}`)
          .join(' ')}
        fill={colors.field}
        stroke={outline ? colors.wall : colors.outline}
        strokeWidth={3}
      />
      {outline && (
        <G stroke={colors.accent} fill={colors.card}>
          <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} strokeWidth={4} />
          <Circle cx={start.x} cy={start.y} r={3.5} strokeWidth={2} />
          <Circle cx={end.x} cy={end.y} r={3.5} strokeWidth={2} />
        </G>
      )}
    </Svg>
  );
}
