import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PagedList } from '@/components/editor/sheets/PagedList';
import { ListRow, radii } from '@/components/ui';
import { formatEditDate } from '@/domain/planList';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import type { PlanListItem } from '@/store/plans';

import { StoredPlanThumbnail } from './StoredPlanThumbnail';

export const ROW_THUMBNAIL_SIZE = { width: 84, height: 64 };

interface PlanRowsProps {
  plans: PlanListItem[];
  onChoose: (planId: string) => void;
}

/** Plans to choose one from. */
export function PlanRows({ plans, onChoose }: PlanRowsProps): ReactElement {
  const nowMs = useCurrentTime();
  return (
    <PagedList
      items={plans}
      renderItem={({ id, name, updatedAt, sharedBy }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={sharedBy ? `Shared by ${sharedBy.displayName}` : formatEditDate(updatedAt, nowMs)}
          leading={
            <View style={styles.thumbnail}>
              <StoredPlanThumbnail planId={id} {...ROW_THUMBNAIL_SIZE} />
            </View>
          }
          onPress={() => onChoose(id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ thumbnail: { borderRadius: radii.sm, overflow: 'hidden' } });
