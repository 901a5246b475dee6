import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui';

export type WallScope = 'one' | 'all';

const OPTIONS = [
  { value: 'one', label: 'This wall' },
  { value: 'all', label: 'All walls' },
] as const;

interface WallScopeControlProps {
  scope: WallScope;
  onChange: (scope: WallScope) => void;
}

export function WallScopeControl({ scope, onChange }: WallScopeControlProps): ReactElement {
  return <SegmentedControl label="Apply to" options={OPTIONS} value={scope} onChange={onChange} />;
}
