import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './theme';
import { radii, spacing } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ backgroundColor: colors.card, borderRadius: radii.lg, padding: spacing.lg }, style]}
      {...props}
    />
  );
}
