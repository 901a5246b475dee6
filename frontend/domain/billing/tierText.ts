import type { Capabilities, Tier } from '@/types/billing';

export const TIER_NAMES: Record<Tier, string> = {
  free: 'Free',
  starter: 'Starter',
  plus: 'Plus',
  professional: 'Professional',
};

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function listBenefits(capabilities: Capabilities): string[] {
  const { planLimit, monthlyCredits } = capabilities;
  return [
    planLimit === null ? 'unlimited plans' : formatCount(planLimit, 'plan'),
    monthlyCredits > 0 && `${monthlyCredits} AI credits a month`,
    capabilities.hasFullCatalog && 'full catalogue',
    capabilities.canUseAr && capabilities.canUse3d && 'AR and 3D',
    capabilities.canShare && capabilities.canExport && 'share and export',
    !capabilities.showsAds && 'no ads',
    capabilities.hasOfflineAccess && 'offline access',
    !capabilities.hasExportFooter && 'commercial use',
  ].filter((benefit) => benefit !== false);
}

/** Describes a tier by what it adds to the paid tier below it, so the text follows the server's tier table. */
export function describeTier(
  capabilities: Capabilities,
  lowerTier?: { tier: Tier; capabilities: Capabilities },
): string {
  const benefits = listBenefits(capabilities);
  if (!lowerTier) return benefits.join(', ');
  const lowerBenefits = listBenefits(lowerTier.capabilities);
  const addedBenefits = benefits.filter((benefit) => !lowerBenefits.includes(benefit));
  const introducesCredits = lowerTier.capabilities.monthlyCredits === 0 && capabilities.monthlyCredits > 0;
  const creditUses = introducesCredits ? ' for renderings and photo imports' : '';
  return `Everything in ${TIER_NAMES[lowerTier.tier]}, and ${addedBenefits.join(', ')}${creditUses}`;
}
