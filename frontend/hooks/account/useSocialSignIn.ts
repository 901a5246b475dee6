import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { getErrorMessage } from '@/services/http';
import { useAppDispatch } from '@/store/hooks';
import { signInWithProvider, useGetSocialProvidersQuery } from '@/store/session';
import type { SocialProvider } from '@/types/account';

interface SocialSignInState {
  /** The providers that the server has configured. Empty until it answers. */
  providers: SocialProvider[];
  pendingProvider: SocialProvider | null;
  errorMessage: string | undefined;
  startSignIn: (provider: SocialProvider) => Promise<void>;
}

export function useSocialSignIn(): SocialSignInState {
  const dispatch = useAppDispatch();
  const { connectivity, appActivity } = useServices();
  const { data: providers, refetch } = useGetSocialProvidersQuery();
  const [pendingProvider, setPendingProvider] = useState<SocialProvider | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  useEffect(() => {
    if (providers) return;
    const subscriptions = [connectivity, appActivity].map((source) =>
      source.subscribe((isAvailable) => isAvailable && void refetch()),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [providers, refetch, connectivity, appActivity]);

  async function startSignIn(provider: SocialProvider): Promise<void> {
    if (pendingProvider) return;
    setPendingProvider(provider);
    setErrorMessage(undefined);
    try {
      await dispatch(signInWithProvider(provider));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setPendingProvider(null);
    }
  }

  return { providers: providers ?? [], pendingProvider, errorMessage, startSignIn };
}
