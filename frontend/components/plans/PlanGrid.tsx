import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  GRID_GAP,
  IconButton,
  SearchField,
  spacing,
  StateView,
  useGridLayout,
} from '@/components/ui';
import { formatCount } from '@/domain/billing';
import { filterPlansByName, sortPlans } from '@/domain/planList';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { usePreference } from '@/hooks/app/usePreference';
import { useBillingStatus } from '@/hooks/billing';
import type { PlanListItem } from '@/store/plans';

import { PlanCard } from './PlanCard';
import { SORT_OPTIONS, SortSheet } from './SortSheet';

/** With fewer plans, every card is on the first screen. */
const MIN_PLAN_COUNT_FOR_SEARCH = 3;

/** A row of its own between the account's plans and other people's. */
const SHARED_HEADING = 'Shared with me';

type GridItem = PlanListItem | typeof SHARED_HEADING;

interface PlanGridProps {
  plans: PlanListItem[];
  sharedPlans: PlanListItem[];
  header: ReactNode;
  footer: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onOpenMenu: (plan: PlanListItem) => void;
}

function describePlanCount(planCount: number, planLimit: number | null): string {
  if (planLimit === null) return formatCount(planCount, 'plan');
  if (planCount > planLimit) return `${planLimit} of ${planCount} editable`;
  return `${planCount} of ${formatCount(planLimit, 'plan')}`;
}

/** The searchable, sortable grid of plan cards. */
export function PlanGrid({
  plans,
  sharedPlans,
  header,
  footer,
  isRefreshing,
  onRefresh,
  onOpenMenu,
}: PlanGridProps): ReactElement {
  const navigation = useNavigation();
  const nowMs = useCurrentTime();
  const planLimit = useBillingStatus()?.capabilities.planLimit ?? null;
  const { columnCount, cardWidth } = useGridLayout();
  const [sortOrder, setSortOrder] = usePreference('planSortOrder');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [query, setQuery] = useState('');
  const items = useMemo((): GridItem[] => {
    const [own, shared] = [plans, sharedPlans].map((list) =>
      sortPlans(filterPlansByName(list, query), sortOrder),
    );
    return shared.length > 0 ? [...own, SHARED_HEADING, ...shared] : own;
  }, [plans, sharedPlans, query, sortOrder]);
  const openPlan = useCallback(
    (plan: PlanListItem) => navigation.navigate('Editor', { planId: plan.id }),
    [navigation],
  );

  return (
    <>
      <FlashList
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => (item === SHARED_HEADING ? item : item.id)}
        getItemType={(item) => (item === SHARED_HEADING ? 'heading' : 'card')}
        overrideItemLayout={(layout, item) => {
          layout.span = item === SHARED_HEADING ? columnCount : 1;
        }}
        renderItem={({ item }) =>
          item === SHARED_HEADING ? (
            <AppText role="heading" variant="title" style={styles.sharedHeading}>
              {item}
            </AppText>
          ) : (
            <View style={styles.cell}>
              <PlanCard
                plan={item}
                width={cardWidth}
                nowMs={nowMs}
                onOpen={openPlan}
                onOpenMenu={onOpenMenu}
              />
            </View>
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {(plans.length + sharedPlans.length >= MIN_PLAN_COUNT_FOR_SEARCH || query !== '') && (
              <View style={styles.row}>
                <SearchField label="Search plans" value={query} onChangeText={setQuery} />
                <IconButton
                  icon="swap-vertical"
                  label="Sort"
                  variant="floating"
                  onPress={() => setIsSortSheetOpen(true)}
                  style={styles.sortButton}
                />
              </View>
            )}
            {items[0] !== SHARED_HEADING && (
              <View style={styles.row}>
                <AppText role="heading" variant="title">
                  {SORT_OPTIONS[sortOrder].listHeading}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {describePlanCount(plans.length, planLimit)}
                </AppText>
              </View>
            )}
          </View>
        }
        ListEmptyComponent={
          <StateView
            icon="search"
            title="No plan has that name"
            message="Check the spelling, or try one word of it."
          />
        }
        ListFooterComponent={footer}
        testID="plan-grid"
      />
      {isSortSheetOpen && (
        <SortSheet order={sortOrder} onChange={setSortOrder} onClose={() => setIsSortSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - GRID_GAP / 2, paddingBottom: spacing.sm },
  header: {
    gap: spacing.md,
    paddingHorizontal: GRID_GAP / 2,
    paddingTop: spacing.xs,
    paddingBottom: GRID_GAP / 2,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  sortButton: { boxShadow: [] },
  sharedHeading: { padding: GRID_GAP / 2, paddingTop: spacing.md },
  cell: { flexGrow: 1, padding: GRID_GAP / 2 },
});
