import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { Button, Screen, StateView } from '@/components/ui';

/** Sits below the store, so queued edits go on syncing while it shows its message. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <StateView
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="Your plans are safe. Roomwright saves every change as you make it."
        >
          <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
        </StateView>
      </Screen>
    );
  }
}
