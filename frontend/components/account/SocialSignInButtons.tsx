import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type IconName, spacing } from '@/components/ui';
import { useSocialSignIn } from '@/hooks/account';
import type { SocialProvider } from '@/types/account';

import { ErrorNotice } from './ErrorNotice';

const PROVIDERS: Record<SocialProvider, { name: string; icon: IconName }> = {
  apple: { name: 'Apple', icon: 'logo-apple' },
  google: { name: 'Google', icon: 'logo-google' },
};

export function SocialSignInButtons(): ReactElement | null {
  const { providers, pendingProvider, errorMessage, startSignIn } = useSocialSignIn();
  if (providers.length === 0) return null;

  return (
    <>
      <View style={styles.row}>
        {providers.map((provider) => {
          const { name, icon } = PROVIDERS[provider];
          const fullLabel = `Continue with ${name}`;
          return (
            <Button
              key={provider}
              label={providers.length === 1 ? fullLabel : name}
              accessibilityLabel={fullLabel}
              icon={icon}
              variant="outline"
              isLoading={pendingProvider === provider}
              onPress={() => void startSignIn(provider)}
              style={styles.button}
            />
          );
        })}
      </View>
      <ErrorNotice message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
