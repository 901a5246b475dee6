import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, GRID_GAP, spacing, useGridLayout } from '@/components/ui';
import { formatCount } from '@/domain/billing';
import { listPictures } from '@/domain/rendering';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import type { GalleryEntry, GalleryPlan } from '@/types/rendering';

import { GalleryTile } from './GalleryTile';

type Row =
  | { type: 'heading'; key: string; plan: GalleryPlan }
  | { type: 'tiles'; key: string; entries: GalleryEntry[]; isLead: boolean };

/** A plan's newest picture has a row to itself on a phone. */
function listRows(plan: GalleryPlan, columnCount: number): Row[] {
  const rows: Row[] = [{ type: 'heading', key: plan.planId, plan }];
  for (let index = 0; index < plan.entries.length;) {
    const isLead = index === 0 && columnCount === 2;
    const entries = plan.entries.slice(index, index + (isLead ? 1 : columnCount));
    rows.push({ type: 'tiles', key: entries[0].id, entries, isLead });
    index += entries.length;
  }
  return rows;
}

interface GalleryListProps {
  plans: GalleryPlan[];
  header: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function GalleryList({ plans, header, isRefreshing, onRefresh }: GalleryListProps): ReactElement {
  const { columnCount, cardWidth } = useGridLayout();
  const nowMs = useCurrentTime();

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'heading') {
      return (
        <View style={styles.heading}>
          <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {row.plan.planName}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {formatCount(listPictures(row.plan.entries).length, 'picture')}
          </AppText>
        </View>
      );
    }
    const width = row.isLead ? 2 * cardWidth + GRID_GAP : cardWidth;
    return (
      <View style={styles.tiles}>
        {row.entries.map((entry) => (
          <GalleryTile key={entry.id} entry={entry} width={width} nowMs={nowMs} isLarge={row.isLead} />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={plans.flatMap((plan) => listRows(plan, columnCount))}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  title: { flex: 1 },
  tiles: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
});
