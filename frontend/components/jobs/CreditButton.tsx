import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, useTheme, type ButtonProps } from '@/components/ui';
import { useCreditGuard } from '@/hooks/jobs';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync';
import type { JobKind } from '@/types/jobs';

import { CreditNote } from './CreditNote';

type CreditButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'isDisabled' | 'testID'> & {
  paywallReason?: JobKind;
};

/** Confirms an AI action. It is disabled offline, and opens the Paywall in place of `onPress` on a zero balance. */
export function CreditButton({
  onPress,
  isDisabled,
  paywallReason,
  ...props
}: CreditButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const runWithCredit = useCreditGuard(paywallReason);
  return (
    <View style={styles.column}>
      <Button
        {...props}
        icon="sparkles"
        isDisabled={isDisabled || !isOnline}
        onPress={() => runWithCredit(onPress)}
        style={{ backgroundColor: colors.ai }}
      />
      <CreditNote />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});
