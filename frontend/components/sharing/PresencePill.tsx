import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, radii, shadows, spacing, useTheme } from '@/components/ui';
import { describeLastEdit, describePresence } from '@/domain/sharing';
import { useCurrentTime } from '@/hooks/app/useCurrentTime';
import { usePresence } from '@/hooks/sharing';
import type { PlanSummary } from '@/types/plan';

import { Avatars } from './Avatars';

/** With its margin, at the default text size. */
export const PRESENCE_PILL_HEIGHT = 48;
const MAX_FONT_SCALE = 1.3;

interface PresencePillProps {
  presenceKey: string;
  summary: PlanSummary;
}

/** Who else is in the plan, and who edited it last. An owner who is alone sees nothing. */
export function PresencePill({ presenceKey, summary }: PresencePillProps): ReactElement | null {
  const { colors } = useTheme();
  const nowMs = useCurrentTime();
  const presence = usePresence(presenceKey);
  const presenceText = presence && describePresence(presence);
  const title = presenceText ?? (summary.sharedBy && `Shared by ${summary.sharedBy.displayName}`);
  if (!title) return null;

  return (
    <View accessible testID="presence" style={[styles.pill, { backgroundColor: colors.card }]}>
      {presenceText ? (
        <Avatars presence={presence} />
      ) : (
        <View style={[styles.icon, { backgroundColor: colors.accentTint }]}>
          <Icon name="people" size={16} color="accentText" />
        </View>
      )}
      <View style={styles.text}>
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="iconLabel"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.subtitle}
        >
          {describeLastEdit(summary, nowMs)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...shadows.floating,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: 5,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  icon: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  text: { flexShrink: 1 },
  title: { fontWeight: '600' },
  subtitle: { fontWeight: '500' },
});
