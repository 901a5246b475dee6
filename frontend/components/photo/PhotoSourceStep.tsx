import type { ReactElement, ReactNode } from 'react';

import { CreditNote } from '@/components/jobs';
import { Button, Notice, spacing, StateView } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';
import { usePhotoSource, type PhotoSourceFailure } from '@/hooks/photo/usePhotoSource';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';
import type { LocalPhoto } from '@/types/photo';

const FAILURE_TEXTS: Record<PhotoSourceFailure, { title: string; message: string }> = {
  camera_refused: {
    title: 'Camera access is off',
    message: 'Allow the camera for Roomwright in Settings, or choose a photo that you already have.',
  },
  source_unavailable: {
    title: 'We couldn’t get a photo that way',
    message: 'Try again, or use the other button.',
  },
  unreadable: { title: 'We couldn’t open that file', message: 'Choose a JPEG, PNG, HEIC or WebP photo.' },
};

interface PhotoSourceStepProps {
  illustration: ReactNode;
  title: string;
  message: string;
  onPhoto: (photo: LocalPhoto) => void;
}

/** The first step of a photo flow. It goes in a scrolling `Screen`. */
export function PhotoSourceStep({
  illustration,
  title,
  message,
  onPhoto,
}: PhotoSourceStepProps): ReactElement {
  const { linking } = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const { activeSource, failure, openSource } = usePhotoSource(onPhoto);

  return (
    <>
      {failure && (
        <Notice icon="alert-circle" tone="warning" {...FAILURE_TEXTS[failure]}>
          {failure === 'camera_refused' && (
            <Button
              label="Open Settings"
              icon="settings-outline"
              variant="outline"
              size="compact"
              onPress={() => void linking.openSettings()}
              style={{ marginTop: spacing.sm }}
            />
          )}
        </Notice>
      )}
      <StateView illustration={illustration} title={title} message={message}>
        <Button
          label="Take a photo"
          icon="camera-outline"
          isLoading={activeSource === 'camera'}
          isDisabled={!isOnline}
          onPress={() => openSource('camera')}
        />
        <Button
          label="Choose a photo"
          icon="images-outline"
          variant="tinted"
          isLoading={activeSource === 'library'}
          isDisabled={!isOnline}
          onPress={() => openSource('library')}
        />
        <CreditNote />
      </StateView>
    </>
  );
}
