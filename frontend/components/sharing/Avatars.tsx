import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText, Icon, radii, useTheme, type ColorRole } from '@/components/ui';
import type { Presence } from '@/types/sharing';

const AVATAR_SIZE = 30;
const MAX_AVATAR_COUNT = 3;
/** `onAccent` has a contrast of 4.5 on each, in both themes. */
const AVATAR_COLORS: ColorRole[] = ['accent', 'guide', 'warning', 'ai'];

/** A person has the same colour on everyone's screen. */
function getAvatarColor(participantId: string): ColorRole {
  const codeSum = [...participantId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[codeSum % AVATAR_COLORS.length];
}

/** An initial for each of the first people, then one circle for everyone else. */
export function Avatars({ presence: { participants, viewerCount } }: { presence: Presence }): ReactElement {
  const { colors } = useTheme();
  const shownParticipants = participants.slice(0, MAX_AVATAR_COUNT);
  const hiddenCount = participants.length - shownParticipants.length;

  return (
    <View aria-hidden style={styles.row}>
      {shownParticipants.map(({ id, displayName }) => (
        <Animated.View
          key={id}
          entering={ZoomIn.duration(180)}
          testID="avatar"
          style={[styles.avatar, { borderColor: colors.card, backgroundColor: colors[getAvatarColor(id)] }]}
        >
          <AppText variant="label" color="onAccent" allowFontScaling={false}>
            {[...displayName.toUpperCase()][0]}
          </AppText>
        </Animated.View>
      ))}
      {hiddenCount + viewerCount > 0 && (
        <View style={[styles.avatar, { borderColor: colors.card, backgroundColor: colors.track }]}>
          {hiddenCount > 0 ? (
            <AppText variant="iconLabel" color="secondaryText" allowFontScaling={false}>
              +{hiddenCount + viewerCount}
            </AppText>
          ) : (
            <Icon name="eye-outline" size={16} color="secondaryText" />
          )}
        </View>
      )}
    </View>
  );
}

const OVERLAP = 8;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: OVERLAP },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    marginLeft: -OVERLAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
