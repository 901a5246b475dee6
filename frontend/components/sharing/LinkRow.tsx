import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, ListRow, sizes, spacing, Touchable } from '@/components/ui';
import { describeLinkUse, LINK_NAMES } from '@/domain/sharing';
import type { ShareLink } from '@/types/sharing';

interface LinkRowProps {
  link: ShareLink;
  nowMs: number;
  canRevoke: boolean;
  onSend: () => void;
  onCopy: () => void;
  onRevoke: () => void;
}

/** A tap on the row sends the link again. */
export function LinkRow({ link, nowMs, canRevoke, onSend, onCopy, onRevoke }: LinkRowProps): ReactElement {
  return (
    <View style={styles.row} testID="link-row">
      <View style={styles.summary}>
        <ListRow
          icon={link.mode === 'view' ? 'eye-outline' : 'create-outline'}
          title={LINK_NAMES[link.mode]}
          subtitle={describeLinkUse(link, nowMs)}
          trailing={null}
          onPress={onSend}
        />
      </View>
      <IconButton icon="copy-outline" label={`Copy ${link.mode} link`} onPress={onCopy} />
      <Touchable
        aria-label={`Revoke ${link.mode} link`}
        disabled={!canRevoke}
        onPress={onRevoke}
        style={styles.revoke}
      >
        <AppText variant="label" color="danger">
          Revoke
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
  revoke: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.sm },
});
