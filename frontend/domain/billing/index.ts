export { PAYWALL_CONTENT } from './paywallText';
export { describeTier, formatCount, TIER_NAMES } from './tierText';
