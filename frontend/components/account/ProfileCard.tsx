import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, brandGradient, Card, IconButton, lightColors, radii, spacing } from '@/components/ui';
import type { User } from '@/types/account';

import { DisplayNameDialog } from './DisplayNameDialog';

const AVATAR_SIZE = 56;

export function ProfileCard({ user }: { user: User }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  // Destructuring iterates by code point, so it never splits a surrogate pair.
  const [initial] = user.displayName.toUpperCase();

  return (
    <Card style={styles.card}>
      <LinearGradient aria-hidden colors={brandGradient} style={styles.avatar}>
        <AppText variant="headline" allowFontScaling={false} style={styles.initial}>
          {initial}
        </AppText>
      </LinearGradient>
      <View style={styles.text}>
        <AppText variant="title" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </AppText>
      </View>
      <IconButton
        icon="create-outline"
        label="Change name"
        variant="filled"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <DisplayNameDialog displayName={user.displayName} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  // The gradient is the same in both themes.
  initial: { color: lightColors.onAccent },
  text: { flex: 1 },
});
