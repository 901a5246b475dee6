import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  contentColumn,
  IconTile,
  shadows,
  spacing,
  type ButtonProps,
  type IconName,
  type Tone,
} from '@/components/ui';

interface NoticeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  testID: string;
  /** `NoticeButton`s. */
  children: ReactNode;
}

/** A message that floats over the canvas until the user answers it. */
export function NoticeCard({ icon, tone, title, message, testID, children }: NoticeCardProps): ReactElement {
  return (
    <Card style={styles.card} testID={testID}>
      <View role="alert" accessible style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="secondaryText">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

export function NoticeButton(props: Omit<ButtonProps, 'size' | 'style'>): ReactElement {
  return <Button size="compact" style={styles.button} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...contentColumn, ...shadows.floating, padding: spacing.md, gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
