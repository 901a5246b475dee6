import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/sync';
import { AppText, Icon, IconButton, radii, sizes, spacing, Touchable, useTheme } from '@/components/ui';
import { formatEditDate } from '@/domain/planList';
import type { PlanListItem } from '@/store/plans';

import { StoredPlanThumbnail } from './StoredPlanThumbnail';

export const THUMBNAIL_ASPECT_RATIO = 1.24;

interface PlanCardProps {
  plan: PlanListItem;
  width: number;
  nowMs: number;
  onOpen: (plan: PlanListItem) => void;
  onOpenMenu: (plan: PlanListItem) => void;
}

export const PlanCard = memo(function PlanCard({
  plan,
  width,
  nowMs,
  onOpen,
  onOpenMenu,
}: PlanCardProps): ReactElement {
  const { colors } = useTheme();
  const thumbnailHeight = Math.round(width / THUMBNAIL_ASPECT_RATIO);
  return (
    <View style={[styles.container, { width }]}>
      <Touchable
        onPress={() => onOpen(plan)}
        onLongPress={() => onOpenMenu(plan)}
        pressedScale={0.98}
        style={[styles.card, { backgroundColor: colors.card }]}
        testID="plan-card"
      >
        <StoredPlanThumbnail planId={plan.id} width={width} height={thumbnailHeight} />
        <View style={styles.details}>
          <AppText numberOfLines={2} style={styles.name}>
            {plan.name}
          </AppText>
          {plan.sharedBy && (
            <AppText variant="caption" color="accent" numberOfLines={1}>
              From {plan.sharedBy.displayName}
            </AppText>
          )}
          <View style={styles.statusRow}>
            <AppText variant="caption" color="secondaryText">
              {formatEditDate(plan.updatedAt, nowMs)}
            </AppText>
            <SyncBadge state={plan.syncState} />
          </View>
          {plan.refusalReason && (
            <CardWarning icon="alert-circle" text="Some edits weren’t accepted. Open to keep them." />
          )}
          {plan.readOnly && !plan.refusalReason && (
            <CardWarning
              icon="lock-closed"
              text={`Read-only: over ${plan.sharedBy ? 'its owner’s' : 'your'} plan limit`}
            />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${plan.name}`}
        color="secondaryText"
        onPress={() => onOpenMenu(plan)}
        style={[styles.menuButton, { top: thumbnailHeight }]}
      />
    </View>
  );
});

function CardWarning({ icon, text }: { icon: 'alert-circle' | 'lock-closed'; text: string }): ReactElement {
  return (
    <View style={styles.warning}>
      <View style={styles.warningIcon}>
        <Icon name={icon} size={13} color="warning" />
      </View>
      <AppText variant="caption" color="warning" style={styles.warningText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, borderRadius: radii.lg - 2, overflow: 'hidden' },
  details: { gap: 2, padding: spacing.md, paddingTop: spacing.md - 1 },
  name: { fontWeight: '600', letterSpacing: -0.2, marginRight: sizes.touchTarget - spacing.lg },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  menuButton: { position: 'absolute', right: 0 },
  warning: { flexDirection: 'row', gap: spacing.xs },
  warningIcon: { paddingTop: 2 },
  warningText: { flex: 1 },
});
