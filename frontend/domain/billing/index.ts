export { countSpendableCredits } from './credits';
export { isPaywallResolved, PAYWALL_CONTENT } from './paywallText';
export { describeTier, formatCount, TIER_NAMES } from './tierText';
