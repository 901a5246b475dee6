import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Label } from '@/domain/drawing';

import { DimensionText } from './DimensionText';
import { PanLayer } from './PanLayer';
import { PillDimension } from './PillDimension';
import { RoomLabelText } from './RoomLabelText';
import type { Viewport } from './useViewport';

const LabelView = memo(
  function LabelView({ label, scale }: { label: Label; scale: SharedValue<number> }): ReactElement {
    if (label.type === 'room') return <RoomLabelText label={label} scale={scale} />;
    return label.variant !== 'plain' ? (
      <PillDimension dimension={label} scale={scale} testID={label.key} />
    ) : (
      <DimensionText dimension={label} scale={scale} testID={label.key} />
    );
  },
  (previous, next) => previous.scale === next.scale && isDeepEqual(previous.label, next.label),
);

/** Native text views, which stay sharp and move without being laid out again. */
export function LabelLayer({
  labels,
  viewport,
}: {
  labels: readonly Label[];
  viewport: Viewport;
}): ReactElement {
  return (
    <PanLayer viewport={viewport}>
      {labels.map((label) => (
        <LabelView key={label.key} label={label} scale={viewport.scale} />
      ))}
    </PanLayer>
  );
}
