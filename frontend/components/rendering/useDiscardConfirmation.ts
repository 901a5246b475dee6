import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '@/components/ui';

/** Asks before the user leaves a screen that holds unsent `text`. A replacement of the route is not asked about. */
export function useDiscardConfirmation(text: string): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(text.trim() !== '', async ({ data: { action } }) => {
    const shouldLeave =
      action.type === 'REPLACE' ||
      (await confirm({
        title: 'Discard what you typed?',
        message: 'It hasn’t been sent.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep writing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(action);
  });
}
