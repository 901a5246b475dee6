import { createBillingStatus } from '@/dev/inMemoryApi';

import { isPaywallResolved } from './paywallText';

const createStatusWithPack = (tier, pack) =>
  createBillingStatus(tier, { credits: { balance: pack, monthly: 0, pack } });

test.each([
  ['share', 'free', 'starter', true],
  ['share', 'free', 'free', false],
  ['render', 'free', 'starter', false],
  ['render', 'free', 'plus', true],
  ['plan_limit', 'starter', 'plus', false],
  ['plan_limit', 'starter', 'professional', true],
])('whether %s resumes after going from %s to %s is %s', (reason, tierBefore, tierAfter, isExpected) => {
  expect(isPaywallResolved(reason, createBillingStatus(tierBefore), createBillingStatus(tierAfter))).toBe(
    isExpected,
  );
});

test('a credit pack resumes an AI action', () => {
  expect(
    isPaywallResolved('render', createStatusWithPack('starter', 0), createStatusWithPack('starter', 10)),
  ).toBe(true);
});

test('a subscription that releases waiting pack credits resumes an AI action', () => {
  expect(
    isPaywallResolved('render', createStatusWithPack('free', 7), createStatusWithPack('starter', 7)),
  ).toBe(true);
});
