import type { ReactElement } from 'react';

import { Icon, ListRow, type IconName } from '@/components/ui';

interface ChoiceRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  isSelected?: boolean;
  onPress: () => void;
}

/** A row that acts at once, where a plain `ListRow` leads to another sheet. */
export function ChoiceRow({ isSelected = false, ...props }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      tone={isSelected ? 'accent' : 'neutral'}
      trailing={isSelected ? <Icon name="checkmark" color="accent" /> : null}
    />
  );
}
