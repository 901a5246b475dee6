import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CreditButton } from '@/components/jobs';
import { MediaImage } from '@/components/media';
import { Button, radii, Screen, StateView, useToast } from '@/components/ui';
import { describeObjectFailure } from '@/domain/objects';
import { useJobStarter } from '@/hooks/jobs';
import { getErrorMessage } from '@/services/http';
import type { UserObject } from '@/types/objects';

const MAX_PHOTO_SIZE = 200;

interface FailedObjectProps {
  header: ReactNode;
  object: UserObject;
  /** The server replaces the failed object with the one of `objectId`. */
  onRetried: (objectId: string) => void;
  onUseAnotherPhoto: () => void;
}

export function FailedObject({
  header,
  object,
  onRetried,
  onUseAnotherPhoto,
}: FailedObjectProps): ReactElement {
  const showToast = useToast();
  const { startJob } = useJobStarter();
  const [isSending, setIsSending] = useState(false);
  const photoSize = Math.min(MAX_PHOTO_SIZE, useWindowDimensions().height / 4);
  const { title, advice, canRetry } = describeObjectFailure(object.errorCode);

  async function retryJob(): Promise<void> {
    setIsSending(true);
    const outcome = await startJob({ kind: 'photo_3d', input: object.input });
    setIsSending(false);
    if (outcome.status === 'started') onRetried(outcome.job.id);
    else if (!outcome.isHandled) showToast({ message: getErrorMessage(outcome.error) });
  }

  const photo = (
    <MediaImage
      mediaKey={object.input.photoKey}
      label="Your photo"
      style={[styles.photo, { width: photoSize, height: photoSize }]}
    />
  );
  return (
    <Screen header={header}>
      <StateView illustration={photo} title={title} message={`Your credit has been returned. ${advice}`}>
        {canRetry && <CreditButton label="Try again" isLoading={isSending} onPress={() => void retryJob()} />}
        <Button
          label="Try another photo"
          variant={canRetry ? 'tinted' : 'primary'}
          onPress={onUseAnotherPhoto}
        />
      </StateView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.lg },
});
