import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, spacing } from '@/components/ui';
import { useTargetPlans } from '@/hooks/catalog';
import type { Product } from '@/types/catalog';

interface ProductActionsProps {
  product: Product;
  onViewInAr: () => void;
  /** Called at once when only one plan can take the product. Otherwise `onChoosePlan` is. */
  onAdd: (planId: string) => void;
  onChoosePlan: () => void;
}

export function ProductActions({
  product,
  onViewInAr,
  onAdd,
  onChoosePlan,
}: ProductActionsProps): ReactElement {
  const plans = useTargetPlans(product);
  const onlyPlan = plans.length === 1 ? plans[0] : null;
  return (
    <View style={styles.actions}>
      <Button label="View in AR" variant="tinted" onPress={onViewInAr} style={styles.action} />
      <Button
        label={onlyPlan ? 'Add to plan' : 'Add to a plan'}
        onPress={onlyPlan ? () => onAdd(onlyPlan.id) : onChoosePlan}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
