import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Notice, radii, Skeleton, spacing, StateView, useToast } from '@/components/ui';
import { PAYWALL_CONTENT, TIER_NAMES } from '@/domain/billing';
import { usePaywallOffers, usePurchases } from '@/hooks/billing';
import type { Tier } from '@/types/billing';
import type { PaywallReason } from '@/types/navigation';

import { CreditPacks } from './CreditPacks';
import { PaywallFrame } from './PaywallFrame';
import { PurchaseNoticeDialog } from './PurchaseNoticeDialog';
import { TierOption } from './TierOption';

export function Paywall({ reason }: { reason: PaywallReason }): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const offers = usePaywallOffers(reason);
  const purchases = usePurchases();
  const [chosenTier, setChosenTier] = useState<Tier | null>(null);
  const { getMessage, needsCredit } = PAYWALL_CONTENT[reason];

  if (offers.state === 'loading') {
    return (
      <PaywallFrame reason={reason}>
        <View accessible aria-label="Loading prices" style={styles.tiers}>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} style={styles.skeleton} />
          ))}
        </View>
      </PaywallFrame>
    );
  }
  if (offers.state === 'error') {
    return (
      <PaywallFrame reason={reason}>
        <StateView
          icon="cloud-offline-outline"
          tone="warning"
          title="We couldn’t load the prices"
          message="Check your connection, then try again."
        >
          <Button label="Try again" onPress={offers.retry} />
        </StateView>
      </PaywallFrame>
    );
  }

  const { status, tiers, packs, suggestedTier, isStoreAvailable } = offers;
  const selectedOffer = tiers.find(({ tier }) => tier === (chosenTier ?? suggestedTier)) ?? tiers[0];
  const selectedName = TIER_NAMES[selectedOffer.tier];

  async function closeOnSuccess(request: Promise<boolean>, message: string): Promise<void> {
    if (!(await request)) return;
    showToast({ message });
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      {isStoreAvailable ? (
        <>
          <Button
            label={selectedOffer.isCurrent ? `You’re on ${selectedName}` : `Continue with ${selectedName}`}
            isDisabled={selectedOffer.isCurrent || !selectedOffer.displayPrice}
            isLoading={purchases.pendingRequestId === selectedOffer.productId}
            onPress={() =>
              closeOnSuccess(
                purchases.buySubscription(selectedOffer.productId),
                `Thank you for choosing ${selectedName}.`,
              )
            }
          />
          <AppText variant="caption" color="secondaryText" align="center" style={styles.terms}>
            {selectedOffer.displayPrice
              ? `Renews at ${selectedOffer.displayPrice} a month.`
              : 'Renews monthly.'}{' '}
            Cancel any time.
          </AppText>
        </>
      ) : (
        <Button label="Back to Roomwright" variant="tinted" onPress={navigation.goBack} />
      )}
      <View style={styles.links}>
        {isStoreAvailable && (
          <Button
            label="Restore purchases"
            variant="plain"
            size="compact"
            isLoading={purchases.pendingRequestId === 'restore'}
            onPress={() => closeOnSuccess(purchases.restore(), 'Your purchases are restored.')}
            style={styles.link}
          />
        )}
        <Button
          label="Terms"
          variant="plain"
          size="compact"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          style={styles.link}
        />
        <Button
          label="Privacy"
          variant="plain"
          size="compact"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          style={styles.link}
        />
      </View>
    </>
  );

  const creditPacks = packs.length > 0 && (
    <CreditPacks
      packs={packs}
      pendingProductId={purchases.pendingRequestId}
      onBuy={(pack) =>
        closeOnSuccess(purchases.buyCreditPack(pack.productId), `${pack.creditCount} credits added.`)
      }
    />
  );
  const arePacksFirst = needsCredit === true && status.capabilities.canBuyCreditPacks;

  return (
    <PaywallFrame reason={reason} message={getMessage(status)} footer={footer}>
      {!isStoreAvailable && (
        <Notice
          icon="storefront-outline"
          title="Purchases aren’t available"
          message="This version of Roomwright can’t take payments. Everything you have keeps working."
        />
      )}
      {arePacksFirst && creditPacks}
      <View role={isStoreAvailable ? 'radiogroup' : undefined} style={styles.tiers}>
        {tiers.map((offer) => (
          <TierOption
            key={offer.tier}
            offer={offer}
            isSelected={isStoreAvailable && offer === selectedOffer}
            onSelect={isStoreAvailable ? () => setChosenTier(offer.tier) : undefined}
          />
        ))}
      </View>
      {!arePacksFirst && creditPacks}
      {purchases.notice && (
        <PurchaseNoticeDialog notice={purchases.notice} onDismiss={purchases.dismissNotice} />
      )}
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({
  tiers: { gap: spacing.sm },
  skeleton: { height: 86, borderRadius: radii.lg - 2 },
  terms: { marginTop: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.sm },
  link: { paddingHorizontal: spacing.sm },
});
