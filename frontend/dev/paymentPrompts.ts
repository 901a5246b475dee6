import { Alert } from 'react-native';

import type { FakeOutcome } from './fakeBilling';

export function askOutcomeOnPhone(productId: string): Promise<FakeOutcome> {
  return new Promise((resolve) =>
    Alert.alert('Fake store', productId, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve('cancel') },
      { text: 'Fail', style: 'destructive', onPress: () => resolve('failure') },
      { text: 'Pay', onPress: () => resolve('success') },
    ]),
  );
}

export async function askOutcomeInPreview(productId: string): Promise<FakeOutcome> {
  const answer = window.prompt(
    `Fake store: ${productId}\nType "success" or "failure", or cancel.`,
    'success',
  );
  if (answer === null) return 'cancel';
  return answer === 'success' ? 'success' : 'failure';
}
