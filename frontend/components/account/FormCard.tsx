import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, type IconName, IconTile, spacing } from '@/components/ui';

interface FormCardProps {
  icon: IconName;
  message: string;
  children: ReactNode;
}

/** A short form under one sentence that says what it does. */
export function FormCard({ icon, message, children }: FormCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <IconTile icon={icon} size={44} />
        <AppText color="secondaryText" style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  message: { flex: 1 },
});
