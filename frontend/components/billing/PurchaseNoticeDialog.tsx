import type { ReactElement } from 'react';

import { Button, Dialog } from '@/components/ui';
import type { PurchaseNotice } from '@/hooks/billing';

const NOTICES: Record<PurchaseNotice, { title: string; message: string }> = {
  subscription_required: {
    title: 'Subscribe first',
    message: 'Credit packs need a subscription. Choose Starter, Plus or Professional, then add a pack.',
  },
  failed: {
    title: 'The store couldn’t finish that',
    message: 'Nothing was bought. Check your connection and payment method, then try again.',
  },
  deferred: {
    title: 'Your purchase is on its way',
    message:
      'We couldn’t confirm it just now. It’s safe, and Roomwright adds it as soon as it can. There’s no need to pay again.',
  },
  other_account: {
    title: 'Bought with another account',
    message: 'That purchase belongs to a different Roomwright account. Sign in with that account to use it.',
  },
  invalid: {
    title: 'We couldn’t verify that purchase',
    message: 'The store’s receipt wasn’t accepted. If you were charged, ask the store for a refund.',
  },
  nothing_to_restore: {
    title: 'Nothing to restore',
    message: 'The store has no Roomwright subscription for the store account on this device.',
  },
};

interface PurchaseNoticeDialogProps {
  notice: PurchaseNotice;
  onDismiss: () => void;
}

export function PurchaseNoticeDialog({ notice, onDismiss }: PurchaseNoticeDialogProps): ReactElement {
  return (
    <Dialog {...NOTICES[notice]} onDismiss={onDismiss}>
      <Button label="OK" onPress={onDismiss} />
    </Dialog>
  );
}
