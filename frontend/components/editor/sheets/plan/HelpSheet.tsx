import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ListRow, type IconName } from '@/components/ui';
import { useEditor, useToolHintReset } from '@/hooks/editor';

import { EditorSheetHeader } from '../EditorSheetHeader';

const TIPS: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'glyph-tape',
    title: 'Measure inside',
    subtitle:
      'Every length is from corner to corner inside the room, as your tape reads it. Tap a length to type it.',
  },
  {
    icon: 'glyph-room',
    title: 'Room by room',
    subtitle: 'With the Room tool, pick a shape, type its sizes and choose which room it sits next to.',
  },
  {
    icon: 'glyph-wall',
    title: 'Wall by wall',
    subtitle: 'Drag one wall and tap its length. Then type each next wall, and close the room.',
  },
  {
    icon: 'move',
    title: 'Move things',
    subtitle:
      'With Select, drag a corner, wall, door or window. Hold a second finger down to turn snapping off.',
  },
  {
    icon: 'cut-outline',
    title: 'Bays and recesses',
    subtitle: 'Split a wall, then drag one part out or in. Delete a part to open the room up.',
  },
  {
    icon: 'bed-outline',
    title: 'Furnish',
    subtitle:
      'Pick a product in the Catalogue, drag it into position, and tap it to change its size or colour.',
  },
  {
    icon: 'expand-outline',
    title: 'Look around',
    subtitle: 'Two fingers move and zoom the plan with any tool.',
  },
];

export function HelpSheet(): ReactElement {
  const { closeSheets } = useEditor();
  const resetToolHints = useToolHintReset();
  return (
    <>
      <EditorSheetHeader title="How to draw" />
      <View>
        {TIPS.map((tip) => (
          <ListRow key={tip.title} {...tip} />
        ))}
      </View>
      <Button
        label="Show the hints again"
        variant="neutral"
        size="compact"
        onPress={() => {
          resetToolHints();
          closeSheets();
        }}
      />
    </>
  );
}
