import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Notice, spacing } from '@/components/ui';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { useAppSelector } from '@/store/hooks';
import { selectLastSessionEnd } from '@/store/session';

import { LegalLinks } from './LegalLinks';
import { RegistrationForm } from './RegistrationForm';
import { SignInForm } from './SignInForm';
import { SocialSignInButtons } from './SocialSignInButtons';
import { TextLink } from './TextLink';

interface WelcomePanelProps {
  /** Starts with registration, unless a session has just expired. */
  isNewUser?: boolean;
  invitedPlanName?: string;
}

/** Sign-in and registration. Switching between them keeps the typed e-mail address. */
export function WelcomePanel({ isNewUser = false, invitedPlanName }: WelcomePanelProps): ReactElement {
  const invitation = invitedPlanName && `You’ll go straight to “${invitedPlanName}”, ready to edit.`;
  const lastSessionEnd = useAppSelector(selectLastSessionEnd);
  const hasExpired = lastSessionEnd?.reason === 'expired';
  const [email, setEmail] = useState(hasExpired ? lastSessionEnd.email : '');
  const [isRegistering, setIsRegistering] = useState(isNewUser && !hasExpired);
  const isFocused = useIsFocused();
  useBackHandler(() => setIsRegistering(isNewUser), isRegistering !== isNewUser && isFocused);

  if (isRegistering) {
    return (
      <>
        <Heading
          title={invitation ? 'Design together' : 'Get started'}
          message={invitation ?? 'Your first plan is free.'}
        />
        <RegistrationForm initialEmail={email} onEmailChange={setEmail} />
        <SocialSignInButtons />
        <View>
          <LegalLinks />
          <TextLink
            variant="body"
            prefix="Have an account?"
            label="Sign in"
            onPress={() => setIsRegistering(false)}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <Heading
        title={invitation ? 'Design together' : 'Roomwright'}
        message={invitation ?? 'Draw your room to scale. See it before you move a thing.'}
      />
      {hasExpired && (
        <Notice
          icon="time-outline"
          tone="warning"
          title="Please sign in again"
          message="Your sign-in ran out, or your password was changed. Your edits are safe on this phone."
        />
      )}
      {lastSessionEnd?.reason === 'account_deleted' && (
        <Notice
          icon="checkmark-circle-outline"
          tone="success"
          message="Your account and its plans were deleted."
        />
      )}
      <SignInForm initialEmail={email} onEmailChange={setEmail} />
      <SocialSignInButtons />
      <TextLink
        variant="body"
        prefix="New here?"
        label="Create an account"
        onPress={() => setIsRegistering(true)}
      />
    </>
  );
}

function Heading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
