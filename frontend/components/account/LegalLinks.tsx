import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, spacing } from '@/components/ui';

import { TextLink } from './TextLink';

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <TextLink
        variant="caption"
        prefix="By joining you accept our"
        label="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <AppText aria-hidden variant="caption" color="secondaryText">
        ·
      </AppText>
      <TextLink
        variant="caption"
        label="Privacy"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.sm,
  },
});
