import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { spacing } from './tokens';

interface StateViewProps {
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  illustration?: ReactNode;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error, offline or locked state, centred in the space that its parent leaves. */
export function StateView({
  icon,
  tone,
  illustration,
  title,
  message,
  children,
}: StateViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {illustration ?? (icon && <IconTile icon={icon} tone={tone} size={72} />)}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  picture: { alignItems: 'center', marginBottom: spacing.md },
  message: { paddingHorizontal: spacing.lg },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
