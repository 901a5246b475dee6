import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, StateView } from '@/components/ui';
import type { MissingHardware } from '@/hooks/ar';

const REASONS: Record<MissingHardware, string> = {
  camera: 'We couldn’t start a rear camera.',
  motion: 'It needs motion sensors to find the floor.',
  graphics: 'We couldn’t draw furniture over the camera.',
};

interface UnsupportedDeviceProps {
  hardware: MissingHardware;
  planId: string | undefined;
  onRetry: () => void;
}

export function UnsupportedDevice({ hardware, planId, onRetry }: UnsupportedDeviceProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StateView
      icon="cube-outline"
      title="AR isn’t available on this device"
      message={`${REASONS[hardware]} You can still see every piece at true scale in a plan’s 3D View.`}
    >
      {planId ? (
        <Button
          label="Open the 3D View"
          onPress={() => navigation.dispatch(StackActions.popTo('Scene', { planId }))}
        />
      ) : (
        <Button
          label="Choose a plan"
          onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Plans' }))}
        />
      )}
      {hardware !== 'motion' && <Button label="Try again" variant="plain" onPress={onRetry} />}
    </StateView>
  );
}
