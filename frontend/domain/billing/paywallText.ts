import type { BillingStatus, Capabilities } from '@/types/billing';
import type { PaywallReason } from '@/types/navigation';

import { countSpendableCredits } from './credits';
import { formatCount, TIER_NAMES } from './tierText';

interface PaywallContent {
  headline: string;
  getMessage(status: BillingStatus): string;
  /** Whether a tier with `offered` capabilities does what the user tried to do. */
  isSolvedBy(offered: Capabilities, current: Capabilities): boolean;
  /** A credit pack does it too. */
  needsCredit?: boolean;
}

function describePlanLimit({ tier, capabilities: { planLimit } }: BillingStatus): string {
  if (planLimit === null) return `${TIER_NAMES[tier]} holds as many plans as you like.`;
  const tierName = tier === 'free' ? 'The free tier' : TIER_NAMES[tier];
  return `${tierName} holds ${planLimit === 1 ? 'one plan' : formatCount(planLimit, 'plan')}.`;
}

function hasMorePlans(offered: Capabilities, current: Capabilities): boolean {
  return (offered.planLimit ?? Infinity) > (current.planLimit ?? Infinity);
}

function hasMoreCredits(offered: Capabilities, current: Capabilities): boolean {
  return offered.monthlyCredits > current.monthlyCredits;
}

function describeCreditNeed({ credits, capabilities }: BillingStatus): string {
  if (capabilities.canBuyCreditPacks) return 'It takes one AI credit, and you have none.';
  if (credits.pack === 0) return 'It takes one AI credit.';
  return `Subscribe to spend your ${formatCount(credits.pack, 'pack credit')}.`;
}

function createAiActionContent(headline: string, description: string): PaywallContent {
  return {
    headline,
    getMessage: (status) => `${description} ${describeCreditNeed(status)}`,
    isSolvedBy: hasMoreCredits,
    needsCredit: true,
  };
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
    getMessage: ({ credits }) =>
      `You have ${formatCount(credits.balance, 'credit')}. Each rendering or photo import takes one.`,
    isSolvedBy: hasMoreCredits,
    needsCredit: true,
  },
  render: createAiActionContent('See your room as a photo', 'Your own plan, in any style that you describe.'),
  photo_plan: createAiActionContent(
    'Turn a photo into a plan',
    'Get walls, doors and windows that you can edit.',
  ),
  photo_3d: createAiActionContent('Turn a photo into 3D', 'Place your own furniture in any plan.'),
  ar: {
    headline: 'See it in your room',
    getMessage: () => 'Stand any piece on your own floor at its true size, then walk around it.',
    isSolvedBy: (offered) => offered.canUseAr,
  },
  scene: {
    headline: 'See your plan in 3D',
    getMessage: () => 'Look around from any angle, and walk through it room by room.',
    isSolvedBy: (offered) => offered.canUse3d,
  },
  share: {
    headline: 'Share your plan',
    getMessage: () => 'Send a link that opens in 3D, design together, or export a PDF to scale.',
    isSolvedBy: (offered) => offered.canShare,
  },
  export: {
    headline: 'Export your plan',
    getMessage: () => 'Get a picture to send, or a PDF that prints to scale with every measurement.',
    isSolvedBy: (offered) => offered.canExport,
  },
  ads: {
    headline: 'Do more, with no ads',
    getMessage: () => 'Every subscription adds 3D, AR, sharing and the whole catalogue.',
    isSolvedBy: (offered) => !offered.showsAds,
  },
  browse: {
    headline: 'Get more from Roomwright',
    getMessage: ({ tier }) => `You’re on ${tier === 'free' ? 'the free tier' : TIER_NAMES[tier]}.`,
    isSolvedBy: hasMoreCredits,
  },
};

/** Whether what was bought between the two statuses allows the action that opened the Paywall. */
export function isPaywallResolved(
  reason: PaywallReason,
  before: BillingStatus,
  after: BillingStatus,
): boolean {
  const { isSolvedBy, needsCredit } = PAYWALL_CONTENT[reason];
  if (needsCredit) return countSpendableCredits(after) > countSpendableCredits(before);
  return after.tier !== before.tier && isSolvedBy(after.capabilities, before.capabilities);
}
