import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile, type Tone } from './IconTile';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the trailing edge. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron. Pass `null` for none. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** Has no horizontal padding: its card or sheet supplies that. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="disabledText" />;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText color={tone === 'danger' ? 'dangerText' : 'text'} numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value && (
        <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      pressedScale={0.99}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  title: { fontWeight: '600' },
  value: { maxWidth: '45%' },
});
