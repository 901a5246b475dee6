import type { ReactElement } from 'react';

import type { Bounds } from '@/domain/geometry';
import type { ScaleLine } from '@/domain/photo';
import { formatLength } from '@/domain/units';
import { useUnits } from '@/hooks/account';

import type { CroppedPhoto } from '../PhotoCropStep';
import { PhotoStage } from '../PhotoStage';
import { ScaleLineOverlay } from './ScaleLineOverlay';

export interface MarkedPhotoProps extends CroppedPhoto {
  line: ScaleLine;
  lengthCm: number | null;
  /** The whole crop if absent. */
  region?: Bounds;
}

/** The cropped photo with its marked wall, which takes no touches. */
export function MarkedPhoto({ photo, corners, line, lengthCm, region }: MarkedPhotoProps): ReactElement {
  const units = useUnits();
  const label = lengthCm === null ? undefined : formatLength(lengthCm, units);
  return (
    <PhotoStage photo={photo} corners={corners} region={region} fitsCrop>
      {(view) => <ScaleLineOverlay line={line} {...view} label={label} />}
    </PhotoStage>
  );
}
