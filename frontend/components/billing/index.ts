export { AdBanner } from './AdBanner';
export { SubscriptionCard } from './SubscriptionCard';
export { TierPill } from './TierPill';
