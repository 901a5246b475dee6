import { useState, type ReactElement } from 'react';

import { ModalSheet } from '@/components/ui';
import { getProductSubtitle } from '@/domain/catalog';
import type { ProductChoice } from '@/types/catalog';

import { PlanChooser } from './PlanChooser';
import { ProductActions } from './ProductActions';
import { ProductDetails } from './ProductDetails';

interface ProductSheetProps {
  initialChoice: ProductChoice;
  onAdd: (choice: ProductChoice, planId: string) => void;
  onViewInAr: (choice: ProductChoice) => void;
  onCreatePlan: () => void;
  onClose: () => void;
}

/** A product's details, and then the question of which plan gets it. */
export function ProductSheet({
  initialChoice,
  onAdd,
  onViewInAr,
  onCreatePlan,
  onClose,
}: ProductSheetProps): ReactElement {
  const [choice, setChoice] = useState(initialChoice);
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  const { product } = choice;

  if (isChoosingPlan) {
    return (
      <ModalSheet
        title="Add to which plan?"
        subtitle={product.name}
        onBack={() => setIsChoosingPlan(false)}
        onClose={onClose}
      >
        <PlanChooser
          product={product}
          onChoose={(planId) => onAdd(choice, planId)}
          onCreatePlan={onCreatePlan}
        />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet title={product.name} subtitle={getProductSubtitle(product)} onClose={onClose}>
      <ProductDetails choice={choice} onChange={setChoice}>
        <ProductActions
          product={product}
          onViewInAr={() => onViewInAr(choice)}
          onAdd={(planId) => onAdd(choice, planId)}
          onChoosePlan={() => setIsChoosingPlan(true)}
        />
      </ProductDetails>
    </ModalSheet>
  );
}
