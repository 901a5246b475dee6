import type { BillingStatus, Capabilities } from '@/types/billing';
import type { PaywallReason } from '@/types/navigation';

import { formatCount, TIER_NAMES } from './tierText';

interface PaywallContent {
  headline: string;
  getMessage(status: BillingStatus): string;
  /** Whether a tier with `offered` capabilities does what the user tried to do. */
  isSolvedBy(offered: Capabilities, current: Capabilities): boolean;
}

function describePlanLimit({ tier, capabilities: { planLimit } }: BillingStatus): string {
  if (planLimit === null) return `${TIER_NAMES[tier]} holds as many plans as you like.`;
  const tierName = tier === 'free' ? 'The free tier' : TIER_NAMES[tier];
  return `${tierName} holds ${planLimit === 1 ? 'one plan' : formatCount(planLimit, 'plan')}.`;
}

function hasMorePlans(offered: Capabilities, current: Capabilities): boolean {
  return (offered.planLimit ?? Infinity) > (current.planLimit ?? Infinity);
}

export const PAYWALL_CONTENT: Record<PaywallReason, PaywallContent> = {
  plan_limit: { headline: 'Room for more plans', getMessage: describePlanLimit, isSolvedBy: hasMorePlans },
  read_only_plan: {
    headline: 'Edit all your plans',
    getMessage: (status) => `${describePlanLimit(status)} The others are safe, and read-only for now.`,
    isSolvedBy: hasMorePlans,
  },
  offline_limit: {
    headline: 'Work anywhere',
    getMessage: () => 'Keep every plan on your phone, and edit for as long as you like with no signal.',
    isSolvedBy: (offered) => offered.hasOfflineAccess,
  },
  full_catalog: {
    headline: 'Unlock the whole catalogue',
    getMessage: () => 'Every subscription includes every product, in every colour and size.',
    isSolvedBy: (offered) => offered.hasFullCatalog,
  },
  credits: {
    headline: 'More AI credits',
    getMessage: ({ credits }) => `You have ${formatCount(credits.balance, 'credit')}.`,
    isSolvedBy: (offered, current) => offered.monthlyCredits > current.monthlyCredits,
  },
  ar: {
    headline: 'See it in your room',
    getMessage: () => 'Stand any piece on your own floor at its true size, then walk around it.',
    isSolvedBy: (offered) => offered.canUseAr,
  },
  render: {
    headline: 'See your room as a photo',
    getMessage: () => 'Each AI credit makes one picture of your own plan, in the style that you describe.',
    isSolvedBy: (offered) => offered.monthlyCredits > 0,
  },
  scene: {
    headline: 'See your plan in 3D',
    getMessage: () => 'Look around from any angle, and walk through it room by room.',
    isSolvedBy: (offered) => offered.canUse3d,
  },
  share: {
    headline: 'Share your plan',
    getMessage: () => 'Send a link that anyone can open in 3D, or invite them to design with you.',
    isSolvedBy: (offered) => offered.canShare,
  },
  export: {
    headline: 'Export your plan',
    getMessage: () => 'Get a picture to send, or a PDF that prints to scale with every measurement.',
    isSolvedBy: (offered) => offered.canExport,
  },
  ads: {
    headline: 'Plan without ads',
    getMessage: () => 'Every subscription removes them.',
    isSolvedBy: (offered) => !offered.showsAds,
  },
  browse: {
    headline: 'Get more from Roomwright',
    getMessage: ({ tier }) => `You’re on ${tier === 'free' ? 'the free tier' : TIER_NAMES[tier]}.`,
    isSolvedBy: (offered, current) => offered.monthlyCredits > current.monthlyCredits,
  },
};
