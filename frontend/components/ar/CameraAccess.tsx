import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ArIllustration } from '@/components/illustrations/ArIllustration';
import { Button, StateView } from '@/components/ui';
import { useServices } from '@/hooks/app/useServices';

const MAX_ILLUSTRATION_HEIGHT = 260;

/** Explains the system's camera prompt before it appears. */
export function CameraLeadIn({ onContinue }: { onContinue: () => void }): ReactElement {
  const height = Math.min(MAX_ILLUSTRATION_HEIGHT, useWindowDimensions().height * 0.3);
  return (
    <StateView
      illustration={<ArIllustration height={height} />}
      title="See it through your camera"
      message="Next, your phone asks about the camera. Roomwright uses it only to show furniture in your room. Nothing is recorded or sent."
    >
      <Button label="Continue" onPress={onContinue} />
    </StateView>
  );
}

/** `onAskAgain` is given while the system would still show its prompt. */
export function CameraRefusal({ onAskAgain }: { onAskAgain?: () => void }): ReactElement {
  const { linking } = useServices();
  return (
    <StateView
      icon="videocam-off-outline"
      tone="warning"
      title="Camera access is off"
      message="AR shows furniture over the camera’s picture of your room. Allow the camera for Roomwright in Settings, then come back here."
    >
      <Button label="Open Settings" icon="settings-outline" onPress={() => void linking.openSettings()} />
      {onAskAgain && <Button label="Ask me again" variant="plain" onPress={onAskAgain} />}
    </StateView>
  );
}
