import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { radii, shadows, sizes, type ColorRole } from './tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` sits over the screen or canvas, `filled` inside a card or sheet. */
  variant?: 'floating' | 'filled' | 'plain';
  color?: ColorRole;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
  style,
  testID,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      pressedScale={0.92}
      testID={testID}
      style={[
        styles.button,
        variant === 'floating' && [shadows.floating, { backgroundColor: colors.card }],
        style,
      ]}
    >
      <View style={[styles.disc, variant === 'filled' && { backgroundColor: colors.field }]}>
        <Icon name={icon} size={variant === 'filled' ? 20 : 22} color={color} />
      </View>
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill } as const;

const styles = StyleSheet.create({
  button: { ...centered, width: sizes.touchTarget, height: sizes.touchTarget },
  disc: { ...centered, width: 36, height: 36 },
});
