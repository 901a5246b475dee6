import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText, Icon, IconButton, radii, sizes, spacing, Touchable, useTheme } from '@/components/ui';
import type { ObjectRouteParams } from '@/types/objects';

const LABEL = 'My objects';
/** Below this width, in points at the user's text size, the header has room for the icon only. */
const MIN_LABELED_WINDOW_WIDTH = { tab: 310, picker: 360 };
const MAX_FONT_SCALE = 1.2;

/** Opens My objects from a header. */
export function MyObjectsButton({ originRouteName }: ObjectRouteParams): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const openObjects = (): void => navigation.navigate('Objects', { originRouteName });

  const minWidth = MIN_LABELED_WINDOW_WIDTH[originRouteName ? 'picker' : 'tab'];
  if (width / Math.min(fontScale, MAX_FONT_SCALE) < minWidth)
    return <IconButton icon="cube-outline" label={LABEL} variant="floating" onPress={openObjects} />;
  return (
    <Touchable
      aria-label={LABEL}
      onPress={openObjects}
      style={[styles.pill, { backgroundColor: colors.card }]}
    >
      <Icon name="cube-outline" size={17} />
      <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {LABEL}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
