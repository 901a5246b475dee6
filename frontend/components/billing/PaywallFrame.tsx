import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArIllustration } from '@/components/illustrations/ArIllustration';
import { HomeIllustration } from '@/components/illustrations/HomeIllustration';
import { RenderingIllustration } from '@/components/illustrations/RenderingIllustration';
import { ObjectIllustration } from '@/components/objects/ObjectIllustration';
import { PlanPhotoIllustration } from '@/components/photo/plan/PlanPhotoIllustration';
import { AppText, IconButton, Screen, spacing } from '@/components/ui';
import { PAYWALL_CONTENT } from '@/domain/billing';
import type { PaywallReason } from '@/types/navigation';

const ILLUSTRATIONS: Partial<Record<PaywallReason, ComponentType<{ height: number }>>> = {
  ar: ArIllustration,
  credits: RenderingIllustration,
  render: RenderingIllustration,
  photo_plan: PlanPhotoIllustration,
  photo_3d: ObjectIllustration,
};
const MIN_ILLUSTRATION_HEIGHT = 64;

interface PaywallFrameProps {
  reason: PaywallReason;
  message?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ reason, message, footer, children }: PaywallFrameProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const Illustration = ILLUSTRATIONS[reason] ?? HomeIllustration;
  return (
    <View style={styles.container}>
      <Screen footer={footer}>
        <View style={styles.hero}>
          <Illustration height={Math.max(MIN_ILLUSTRATION_HEIGHT, (height - 480) * 0.28)} />
          <AppText role="heading" variant="headline" align="center" style={styles.headline}>
            {PAYWALL_CONTENT[reason].headline}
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
  headline: { marginTop: spacing.sm },
  closeButton: { position: 'absolute', right: spacing.lg },
});
