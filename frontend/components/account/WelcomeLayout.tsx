import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { brandGradient, contentColumn, FormScrollView, IconButton, spacing, useTheme } from '@/components/ui';

const MIN_ILLUSTRATION_HEIGHT = 52;
const MAX_ILLUSTRATION_HEIGHT = 420;
const PANEL_RADIUS = 32;

interface WelcomeLayoutProps {
  /** Adds a back button over the picture. */
  onBack?: () => void;
  children: ReactNode;
}

/** A panel under the brand picture. The picture takes the space that the panel and the keyboard leave. */
export function WelcomeLayout({ onBack, children }: WelcomeLayoutProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const [heroHeight, setHeroHeight] = useState(0);
  const illustrationHeight = Math.min(heroHeight * 0.84, width * 0.66, MAX_ILLUSTRATION_HEIGHT);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.card }]}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.4, y: 1 }}
        locations={[0, 0.48]}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        <FormScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.hero} onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}>
            <View style={styles.illustration}>
              {illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
                <HomeIllustration height={illustrationHeight} />
              )}
            </View>
            {onBack && (
              <IconButton
                icon="chevron-back"
                label="Back"
                variant="floating"
                onPress={onBack}
                style={styles.back}
              />
            )}
          </View>
          <View
            style={[
              styles.panel,
              { backgroundColor: colors.card, paddingBottom: Math.max(insets.bottom, spacing.sm) },
            ]}
          >
            <View style={styles.column}>{children}</View>
          </View>
        </FormScrollView>
      </LinearGradient>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: spacing.sm },
  // Out of the flow, so that the picture's size never feeds back into the hero's.
  illustration: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  panel: { paddingTop: spacing.xl, borderTopLeftRadius: PANEL_RADIUS, borderTopRightRadius: PANEL_RADIUS },
  back: { marginVertical: spacing.sm, marginLeft: spacing.md },
  column: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.xl },
});
