import type { Phone } from './phone';

/** Answers the fake store's next payment prompt. */
export function setPaymentOutcome({ page }: Phone, outcome: 'success' | 'failure' | 'cancel'): void {
  page.once('dialog', (dialog) => void (outcome === 'cancel' ? dialog.dismiss() : dialog.accept(outcome)));
}
