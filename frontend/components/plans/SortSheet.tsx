import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, ListRow, ModalSheet, type IconName } from '@/components/ui';
import type { PlanSortOrder } from '@/domain/planList';

export const SORT_OPTIONS: Record<PlanSortOrder, { title: string; listHeading: string; icon: IconName }> = {
  lastEdited: { title: 'Last edited', listHeading: 'Recent', icon: 'time-outline' },
  newest: { title: 'Date created', listHeading: 'Newest', icon: 'calendar-outline' },
  name: { title: 'Name', listHeading: 'A to Z', icon: 'text-outline' },
};

interface SortSheetProps {
  order: PlanSortOrder;
  onChange: (order: PlanSortOrder) => void;
  onClose: () => void;
}

export function SortSheet({ order, onChange, onClose }: SortSheetProps): ReactElement {
  return (
    <ModalSheet title="Sort by" onClose={onClose}>
      <View>
        {(Object.keys(SORT_OPTIONS) as PlanSortOrder[]).map((option) => (
          <ListRow
            key={option}
            title={SORT_OPTIONS[option].title}
            icon={SORT_OPTIONS[option].icon}
            tone={option === order ? 'accent' : 'neutral'}
            trailing={option === order ? <Icon name="checkmark" color="accent" /> : null}
            onPress={() => {
              onChange(option);
              onClose();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
