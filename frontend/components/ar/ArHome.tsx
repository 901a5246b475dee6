import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArIllustration } from '@/components/illustrations/ArIllustration';
import { AppText, Button, Card, Notice, radii, Skeleton, spacing } from '@/components/ui';
import { EMPTY_PLAN } from '@/domain/plan';
import { useOpenAr, usePieceLists } from '@/hooks/ar';
import { useBillingStatus, useOpenPaywall } from '@/hooks/billing';
import type { ArPiece } from '@/types/ar';

import { PieceTray } from './PieceTray';

const MAX_ILLUSTRATION_HEIGHT = 190;

/** The AR tab: what AR does, and pieces to start with. */
export function ArHome(): ReactElement {
  const navigation = useNavigation();
  const openAr = useOpenAr();
  const openPaywall = useOpenPaywall();
  const canUseAr = useBillingStatus()?.capabilities.canUseAr;
  const { recentPieces, suggestedPieces, suggestionSearch } = usePieceLists(EMPTY_PLAN);
  const illustrationHeight = Math.min(MAX_ILLUSTRATION_HEIGHT, useWindowDimensions().height * 0.2);
  const openPiece = (piece: ArPiece): void => openAr({ piece });
  const openCatalog = (): void => navigation.navigate('ArProductPicker');

  function renderSuggestions(): ReactElement {
    if (suggestionSearch.status === 'loading') return <Skeleton style={styles.skeleton} />;
    if (suggestionSearch.status === 'error') {
      return (
        <>
          <Notice icon="alert-circle-outline" tone="warning" message="We couldn’t load the suggestions." />
          <Button label="Try again" variant="tinted" size="compact" onPress={suggestionSearch.retry} />
        </>
      );
    }
    if (suggestionSearch.isOffline && suggestedPieces.length === 0)
      return <Notice icon="cloud-offline-outline" tone="neutral" message="Suggestions need a connection." />;
    return <PieceTray pieces={suggestedPieces} onSelect={openPiece} />;
  }

  return (
    <>
      <Card style={styles.hero}>
        <View style={styles.illustration}>
          <ArIllustration height={illustrationHeight} />
        </View>
        <AppText role="heading" variant="title" align="center">
          See it in your room
        </AppText>
        <AppText color="secondaryText" align="center">
          Stand a piece on your own floor at its true size, then walk around it.
        </AppText>
        <Button
          label={canUseAr ? 'Browse the catalogue' : 'Unlock AR'}
          icon={canUseAr ? 'search' : 'lock-open-outline'}
          onPress={() => (canUseAr ? openCatalog() : openPaywall('ar', openCatalog))}
          style={styles.button}
        />
      </Card>
      {recentPieces.length > 0 && (
        <Section title="Recently viewed">
          <PieceTray pieces={recentPieces} onSelect={openPiece} />
        </Section>
      )}
      <Section title="Try one of these">{renderSuggestions()}</Section>
    </>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
  illustration: { alignItems: 'center', marginBottom: spacing.sm },
  button: { marginTop: spacing.md },
  section: { gap: spacing.sm },
  skeleton: { height: 112, borderRadius: radii.md },
});
