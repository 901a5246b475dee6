import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanPictureUpload } from '@/components/export';
import { AppText, Button, Notice, radii, SegmentedControl, Skeleton, spacing } from '@/components/ui';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { useShareLinks, type ShareLinks } from '@/hooks/sharing';
import type { PlanSummary } from '@/types/plan';
import type { LinkMode } from '@/types/sharing';

import { LinkRow } from './LinkRow';
import { useLinkCommands } from './useLinkCommands';

/** A link's page shows the plan's picture, which is brought up to date once the sheet has slid in. */
const PICTURE_UPLOAD_DELAY_MS = 400;

const MODE_OPTIONS = [
  { value: 'view', label: 'Can view' },
  { value: 'edit', label: 'Can edit' },
] as const;

const MODE_CAPTIONS: Record<LinkMode, string> = {
  view: 'Opens in 3D, with no account needed.',
  edit: 'They sign in and design with you, live.',
};

function LinkStatus({
  shareLinks: { status, links, retry },
}: {
  shareLinks: ShareLinks;
}): ReactElement | null {
  switch (status) {
    case 'offline':
      return (
        <Notice
          icon="cloud-offline-outline"
          tone="warning"
          message="You’re offline. Connect to create or revoke a link."
        />
      );
    case 'unsynced':
      return (
        <Notice
          icon="time-outline"
          tone="warning"
          message="This plan is only on this device so far. You can share it once it has synced."
        />
      );
    case 'error':
      return (
        <Notice icon="alert-circle-outline" tone="danger" message="We couldn’t load this plan’s links.">
          <Button label="Try again" size="compact" variant="neutral" onPress={retry} style={styles.retry} />
        </Notice>
      );
    case 'loading':
      return links.length > 0 ? null : (
        <View accessible role="progressbar" aria-label="Loading links" style={styles.skeleton}>
          <Skeleton style={styles.skeletonTile} />
          <Skeleton style={styles.skeletonText} />
        </View>
      );
    case 'ready':
      return null;
  }
}

/** The owner's part of the Share sheet. */
export function LinkSection({ plan }: { plan: PlanSummary }): ReactElement {
  const nowMs = useCurrentTime();
  const shareLinks = useShareLinks(plan.id, plan.version > 0);
  const commands = useLinkCommands(shareLinks, plan.name);
  const [mode, setMode] = useState<LinkMode>('view');
  const { status, links, isCreating } = shareLinks;
  const isUnavailable = status === 'offline' || status === 'unsynced';

  return (
    <>
      <SegmentedControl label="People with the link" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <View style={styles.action}>
        <Button
          label="Create and send link"
          icon={commands.canShare ? 'share-outline' : 'lock-closed'}
          isLoading={isCreating}
          isDisabled={isUnavailable}
          onPress={() => void commands.createAndSendLink(mode)}
        />
        <AppText variant="caption" color="secondaryText" align="center">
          {commands.canShare ? MODE_CAPTIONS[mode] : 'New links need a subscription. Yours keep working.'}
        </AppText>
      </View>
      {commands.canShare && <PlanPictureUpload planId={plan.id} delayMs={PICTURE_UPLOAD_DELAY_MS} />}
      <LinkStatus shareLinks={shareLinks} />
      {links.length > 0 && (
        <View>
          <AppText role="heading" variant="label" color="secondaryText">
            Active links
          </AppText>
          {links.map((link) => (
            <LinkRow
              key={link.token}
              link={link}
              nowMs={nowMs}
              onSend={() => void commands.sendLink(link)}
              onCopy={() => void commands.copyLink(link)}
              canRevoke={!isUnavailable}
              onRevoke={() => void commands.revokeLink(link)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { gap: spacing.sm },
  retry: { alignSelf: 'flex-start', marginTop: spacing.xs },
  skeleton: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonTile: { width: 36, height: 36, borderRadius: radii.sm },
  skeletonText: { width: '45%', height: 14 },
});
