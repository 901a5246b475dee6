import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, ModalSheet } from '@/components/ui';
import type { PlanListItem } from '@/store/plans';

export type PlanMenuChoice = 'unlock' | 'share' | 'rename' | 'duplicate' | 'delete' | 'leave';

interface PlanMenuSheetProps {
  plan: PlanListItem;
  onChoose: (choice: PlanMenuChoice) => void;
  onClose: () => void;
}

export function PlanMenuSheet({ plan, onChoose, onClose }: PlanMenuSheetProps): ReactElement {
  if (plan.sharedBy) {
    return (
      <ModalSheet
        title={plan.name}
        subtitle={`Shared with you by ${plan.sharedBy.displayName}`}
        onClose={onClose}
      >
        <View>
          <ListRow icon="share-outline" title="Export" trailing={null} onPress={() => onChoose('share')} />
          <ListRow
            icon="exit-outline"
            tone="danger"
            title="Leave"
            trailing={null}
            onPress={() => onChoose('leave')}
          />
        </View>
      </ModalSheet>
    );
  }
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
        <ListRow icon="share-outline" title="Share" trailing={null} onPress={() => onChoose('share')} />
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
