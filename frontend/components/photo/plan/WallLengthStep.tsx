import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Keypad } from '@/components/editor/keypad/Keypad';
import { KeypadReadout } from '@/components/editor/keypad/KeypadReadout';
import { Card, spacing } from '@/components/ui';
import { WALL_LENGTH_RANGE } from '@/domain/editor';
import { getCloseUpRegion } from '@/domain/photo';
import { useUnits } from '@/hooks/account';
import { useKeypadField } from '@/hooks/editor';

import { PhotoStepLayout } from '../PhotoStepLayout';
import { MarkedPhoto, type MarkedPhotoProps } from './MarkedPhoto';

interface WallLengthStepProps extends MarkedPhotoProps {
  onSubmit: (lengthCm: number) => void;
}

export function WallLengthStep({ onSubmit, ...markedPhoto }: WallLengthStepProps): ReactElement {
  const units = useUnits();
  const field = useKeypadField({ kind: 'wallLength', units });
  const lengthCm = field.input === null ? markedPhoto.lengthCm : field.typedValue;
  // Shown with no label, which would cover the figure that is being copied.
  const closeUpRegion = getCloseUpRegion(markedPhoto.line, markedPhoto.corners);

  function submitLength(): void {
    if (lengthCm === null) field.showError('Type the length of the wall that you marked.');
    else if (field.validateValue(lengthCm, WALL_LENGTH_RANGE)) onSubmit(lengthCm);
  }

  return (
    <PhotoStepLayout stage={<MarkedPhoto {...markedPhoto} lengthCm={null} region={closeUpRegion} />}>
      <Card style={styles.card}>
        <KeypadReadout
          label="Length of the marked wall, inside"
          field={field}
          storedValue={markedPhoto.lengthCm}
          placeholder={units === 'metric' ? 'Such as 400 or 4 m' : 'Such as 12 ft 6 in'}
        />
        <Keypad field={field} submitLabel="Next" onSubmit={submitLength} />
      </Card>
    </PhotoStepLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
