import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetHeader } from '@/components/ui';
import type { ConflictResolution } from '@/domain/edits';
import { formatLength } from '@/domain/units';
import { useEditor } from '@/hooks/editor';

import { ChoiceRow } from '../ChoiceRow';

interface LengthConflictQuestionProps {
  lengthCm: number;
  onAnswer: (resolution: ConflictResolution) => void;
  onCancel: () => void;
}

export function LengthConflictQuestion({
  lengthCm,
  onAnswer,
  onCancel,
}: LengthConflictQuestionProps): ReactElement {
  const { units, popSheet } = useEditor();
  return (
    <>
      <SheetHeader
        title="Keep it square?"
        subtitle={`${formatLength(lengthCm, units)} doesn’t match a length you typed for another wall.`}
        onBack={onCancel}
        onClose={popSheet}
      />
      <View>
        <ChoiceRow
          icon="square-outline"
          title="Keep it square"
          subtitle="The other wall changes to match"
          onPress={() => onAnswer('keepSquare')}
        />
        <ChoiceRow
          icon="glyph-angle"
          title="Keep both lengths"
          subtitle="The room goes out of square"
          onPress={() => onAnswer('keepBoth')}
        />
      </View>
    </>
  );
}
