import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { AppText, IconButton, Screen, spacing } from '@/components/ui';

interface PaywallFrameProps {
  headline: string;
  message?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ headline, message, footer, children }: PaywallFrameProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Screen footer={footer}>
        <View style={styles.hero}>
          <HomeIllustration height={Math.max(64, (height - 480) * 0.33)} />
          <AppText role="heading" variant="headline" align="center">
            {headline}
          </AppText>
          {message && (
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          )}
        </View>
        {children}
      </Screen>
      <IconButton
        icon="close"
        label="Close"
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.closeButton, { top: insets.top + spacing.sm }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hero: { alignItems: 'center', gap: spacing.xs },
  closeButton: { position: 'absolute', right: spacing.lg },
});
