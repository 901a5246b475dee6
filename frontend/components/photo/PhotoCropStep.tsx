import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button, IconButton, lightColors, spacing, useToast } from '@/components/ui';
import {
  FULL_PHOTO_CORNERS,
  moveCropCorner,
  rotateCropCorners,
  toViewPoint,
  type CropCorners,
  type CropShape,
} from '@/domain/photo';
import { useServices } from '@/hooks/app/useServices';
import type { LocalPhoto } from '@/types/photo';

import { PhotoHandles } from './PhotoHandles';
import { getPolygonPath, PhotoStage } from './PhotoStage';
import { PhotoStepLayout } from './PhotoStepLayout';

const CORNER_LABELS = ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'];

export interface CroppedPhoto {
  photo: LocalPhoto;
  corners: CropCorners;
}

interface PhotoCropStepProps extends CroppedPhoto {
  shape: CropShape;
  instruction: string;
  /** The photo changes when it is turned. */
  onChange: (croppedPhoto: CroppedPhoto) => void;
  onContinue: () => void;
}

export function PhotoCropStep({
  photo,
  corners,
  shape,
  instruction,
  onChange,
  onContinue,
}: PhotoCropStepProps): ReactElement {
  const { photos } = useServices();
  const showToast = useToast();
  const [isRotating, setIsRotating] = useState(false);

  async function rotatePhoto(): Promise<void> {
    setIsRotating(true);
    const rotatedPhoto = await photos.convertPhoto(photo, { rotationDeg: 90 }).catch(() => null);
    setIsRotating(false);
    if (rotatedPhoto) onChange({ photo: rotatedPhoto, corners: rotateCropCorners(corners) });
    else showToast({ message: 'We couldn’t turn the photo. Please try again.' });
  }

  const stage = (
    <PhotoStage photo={photo} corners={corners}>
      {(view) => (
        <>
          <Svg {...view.stageSize} style={StyleSheet.absoluteFill}>
            <Path
              d={getPolygonPath(corners.map((corner) => toViewPoint(view.layout, corner)))}
              fill="none"
              stroke={lightColors.accent}
              strokeWidth={2.5}
            />
          </Svg>
          <PhotoHandles
            uri={photo.uri}
            {...view}
            points={corners}
            labels={CORNER_LABELS}
            onMoveHandle={(index, point) =>
              onChange({ photo, corners: moveCropCorner(corners, index, point, shape) })
            }
          />
        </>
      )}
    </PhotoStage>
  );

  return (
    <PhotoStepLayout instruction={instruction} stage={stage}>
      <View style={styles.row}>
        <IconButton
          icon="refresh"
          label="Turn the photo"
          variant="floating"
          isDisabled={isRotating}
          onPress={rotatePhoto}
        />
        <IconButton
          icon="scan-outline"
          label="Use the whole photo"
          variant="floating"
          isDisabled={isRotating}
          onPress={() => onChange({ photo, corners: FULL_PHOTO_CORNERS })}
        />
        <Button label="Next" isDisabled={isRotating} onPress={onContinue} style={styles.next} />
      </View>
    </PhotoStepLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  next: { flex: 1 },
});
