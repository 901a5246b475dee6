import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader } from '@/components/ui';
import { useArAccess, useRecordRecentPiece } from '@/hooks/ar';
import type { ArPiece } from '@/types/ar';

import { ArWorkspace } from './ArWorkspace';
import { CameraLeadIn, CameraRefusal } from './CameraAccess';
import { UnsupportedDevice } from './UnsupportedDevice';

interface ArViewProps {
  piece: ArPiece | undefined;
  planId: string | undefined;
  onPieceChange: (piece: ArPiece) => void;
}

/** The AR workspace, or whatever stands between the user and it. */
export function ArView(props: ArViewProps): ReactElement {
  const navigation = useNavigation();
  const { permission, missingHardware, requestPermission, setMissingHardware } = useArAccess();
  useRecordRecentPiece(props.piece);

  function renderObstacle(): ReactElement | null {
    if (missingHardware) {
      return (
        <UnsupportedDevice
          hardware={missingHardware}
          planId={props.planId}
          onRetry={() => setMissingHardware(null)}
        />
      );
    }
    if (permission === null) return null;
    if (permission === 'undetermined') return <CameraLeadIn onContinue={requestPermission} />;
    return <CameraRefusal onAskAgain={permission === 'denied' ? requestPermission : undefined} />;
  }

  if (permission === 'granted' && !missingHardware)
    return <ArWorkspace {...props} onHardwareMissing={setMissingHardware} />;
  return (
    <Screen header={<ScreenHeader title="View in AR" onBack={navigation.goBack} />}>
      {renderObstacle()}
    </Screen>
  );
}
