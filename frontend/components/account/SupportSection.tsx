import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, ListSection } from '@/components/ui';

export function SupportSection(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListSection title="About Roomwright">
      <ListRow icon="help-circle-outline" title="Help" onPress={() => navigation.navigate('Help')} />
      <ListRow
        icon="document-text-outline"
        title="Terms of use"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <ListRow
        icon="shield-checkmark-outline"
        title="Privacy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </ListSection>
  );
}
