import type { ReactElement } from 'react';

import { Button, useToast } from '@/components/ui';
import type { Point } from '@/domain/geometry';
import { clampToCrop, clampToPhoto, isScaleLineLongEnough, type ScaleLine } from '@/domain/photo';

import type { CroppedPhoto } from '../PhotoCropStep';
import { PhotoHandles } from '../PhotoHandles';
import { PhotoStage } from '../PhotoStage';
import { PhotoStepLayout } from '../PhotoStepLayout';
import { ScaleLineOverlay } from './ScaleLineOverlay';

const END_LABELS = ['Start of the wall', 'End of the wall'];

interface MarkWallStepProps extends CroppedPhoto {
  line: ScaleLine;
  onChange: (line: ScaleLine) => void;
  onContinue: () => void;
}

export function MarkWallStep({
  photo,
  corners,
  line,
  onChange,
  onContinue,
}: MarkWallStepProps): ReactElement {
  const showToast = useToast();
  const clampPoint = (point: Point): Point => clampToPhoto(clampToCrop(point, corners));

  function submitLine(): void {
    if (isScaleLineLongEnough(line, corners)) onContinue();
    else showToast({ message: 'Mark a longer wall, so that the scale is accurate.' });
  }

  const stage = (
    <PhotoStage photo={photo} corners={corners} fitsCrop>
      {(view) => (
        <>
          <ScaleLineOverlay line={line} {...view} />
          <PhotoHandles
            uri={photo.uri}
            {...view}
            points={line}
            labels={END_LABELS}
            onMoveHandle={(index, point) =>
              onChange(index === 0 ? [clampPoint(point), line[1]] : [line[0], clampPoint(point)])
            }
            onDraw={(start, end) => onChange([clampPoint(start), clampPoint(end)])}
          />
        </>
      )}
    </PhotoStage>
  );

  return (
    <PhotoStepLayout
      instruction="Drag the rings to the inside corners of a wall whose length you know. Pinch to zoom."
      stage={stage}
    >
      <Button label="Next" onPress={submitLine} />
    </PhotoStepLayout>
  );
}
