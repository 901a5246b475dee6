import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhotoCropStep, PhotoSourceStep, type CroppedPhoto } from '@/components/photo';
import { Screen, ScreenHeader, useToast } from '@/components/ui';
import { getDefaultObjectName, getPixelCrop } from '@/domain/objects';
import { FULL_PHOTO_CORNERS } from '@/domain/photo';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { useServices } from '@/hooks/app/useServices';
import { usePhotoJobStart } from '@/hooks/photo/usePhotoJobStart';
import { LIMITS } from '@/types/limits.generated';
import type { ObjectKind } from '@/types/objects';
import type { LocalPhoto } from '@/types/photo';

import { ObjectForm, type ObjectDraft } from './ObjectForm';
import { ObjectIllustration } from './ObjectIllustration';

const MAX_ILLUSTRATION_HEIGHT = 260;
const SMALL_CROP_TEXT = 'That crop is too small to work from. Make it larger, or use a closer photo.';

interface PhotoTo3dProps {
  onStarted: (objectId: string) => void;
  onClose: () => void;
}

/** The steps from a photo to a job. Only the part inside the crop leaves the device. */
export function PhotoTo3d({ onStarted, onClose }: PhotoTo3dProps): ReactElement {
  const { photos } = useServices();
  const showToast = useToast();
  const { height: windowHeight } = useWindowDimensions();
  const { isSending, errorText, startPhotoJob } = usePhotoJobStart(SMALL_CROP_TEXT);
  const [source, setSource] = useState<CroppedPhoto | null>(null);
  const [piecePhoto, setPiecePhoto] = useState<LocalPhoto | null>(null);
  const [draft, setDraft] = useState<ObjectDraft>({ kind: null, widthText: '' });

  const canStepBack = source !== null && !isSending;
  function goBack(): void {
    if (!canStepBack) onClose();
    else if (piecePhoto) setPiecePhoto(null);
    else setSource(null);
  }
  useBackHandler(goBack, useIsFocused() && canStepBack);

  async function applyCrop({ photo, corners }: CroppedPhoto): Promise<void> {
    const crop = getPixelCrop(photo, corners);
    if (Math.min(crop.width, crop.height) < LIMITS.minObjectPhotoSidePx)
      return showToast({ message: SMALL_CROP_TEXT });
    await photos
      .convertPhoto(photo, { crop })
      .then(setPiecePhoto, () => showToast({ message: 'We couldn’t crop the photo. Please try again.' }));
  }

  async function startObject(
    photo: LocalPhoto,
    objectKind: ObjectKind,
    widthCm: number | null,
  ): Promise<void> {
    const objectId = await startPhotoJob(photo, (photoKey) => ({
      kind: 'photo_3d',
      input: { name: getDefaultObjectName(objectKind), photoKey, objectKind, widthCm },
    }));
    if (objectId !== null) onStarted(objectId);
  }

  if (!source) {
    return (
      <Screen header={<ScreenHeader title="Photo to 3D" onBack={goBack} />}>
        <PhotoSourceStep
          illustration={
            <ObjectIllustration height={Math.min(MAX_ILLUSTRATION_HEIGHT, (windowHeight - 340) * 0.5)} />
          }
          title="One photo is enough"
          message="Stand at a front corner of the piece, in good light, and get all of it in view."
          onPhoto={(photo) => {
            setPiecePhoto(null);
            setSource({ photo, corners: FULL_PHOTO_CORNERS });
          }}
        />
      </Screen>
    );
  }
  if (!piecePhoto) {
    return (
      <Screen isScrollable={false} header={<ScreenHeader title="Crop to the piece" onBack={goBack} />}>
        <PhotoCropStep
          {...source}
          shape="rectangle"
          instruction="Keep the whole piece in the frame, with a little space around it."
          onChange={setSource}
          onContinue={() => void applyCrop(source)}
        />
      </Screen>
    );
  }
  return (
    <ObjectForm
      header={<ScreenHeader title="What is it?" onBack={goBack} />}
      photo={piecePhoto}
      draft={draft}
      isSending={isSending}
      errorText={errorText}
      onChange={setDraft}
      onSubmit={(kind, widthCm) => void startObject(piecePhoto, kind, widthCm)}
    />
  );
}
