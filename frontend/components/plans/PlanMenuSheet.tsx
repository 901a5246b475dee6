import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, ModalSheet } from '@/components/ui';
import type { PlanListItem } from '@/store/plans';

export type PlanMenuChoice = 'unlock' | 'rename' | 'duplicate' | 'delete';

interface PlanMenuSheetProps {
  plan: PlanListItem;
  onChoose: (choice: PlanMenuChoice) => void;
  onClose: () => void;
}

export function PlanMenuSheet({ plan, onChoose, onClose }: PlanMenuSheetProps): ReactElement {
  return (
    <ModalSheet title={plan.name} onClose={onClose}>
      <View>
        {plan.readOnly && (
          <ListRow
            icon="lock-open-outline"
            tone="warning"
            title="Upgrade to edit"
            subtitle="Or delete plans that you edited more recently"
            onPress={() => onChoose('unlock')}
          />
        )}
        <ListRow icon="pencil-outline" title="Rename" trailing={null} onPress={() => onChoose('rename')} />
        <ListRow
          icon="copy-outline"
          title="Duplicate"
          trailing={null}
          onPress={() => onChoose('duplicate')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete"
          trailing={null}
          onPress={() => onChoose('delete')}
        />
      </View>
    </ModalSheet>
  );
}
