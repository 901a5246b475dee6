import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './IconTile';
import { useTheme } from './theme';
import { radii, spacing } from './tokens';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  /** Actions, below the message. */
  children?: ReactNode;
}

/** An inline message on a tinted ground. */
export function Notice({ icon, tone = 'accent', title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        {title && <AppText variant="label">{title}</AppText>}
        <AppText variant="caption">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md - 2, padding: spacing.md, borderRadius: radii.md },
  content: { flex: 1, gap: 2, paddingTop: 1 },
});
