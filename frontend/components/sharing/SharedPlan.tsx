import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ModeCard } from '@/components/editor/chrome/ModeCard';
import { PlanSkeleton } from '@/components/editor/chrome/PlanSkeleton';
import { Button, Screen, ScreenHeader } from '@/components/ui';
import { useCloseScreen, useUser } from '@/hooks/account';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { useJoinPlan, useLinkedPlan, usePlanSummary, useReplaceWithEditor } from '@/hooks/sharing';

import { InvitationSignIn } from './InvitationSignIn';
import { LinkFailureView } from './LinkFailureView';
import { PlanViewer } from './PlanViewer';

function LoadingPlan({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} onBack={onClose} />}>
      <PlanSkeleton />
    </Screen>
  );
}

function JoiningPlan(props: { token: string; planName: string; onClose: () => void }): ReactElement {
  const { token, planName, onClose } = props;
  const { failure, retry } = useJoinPlan(token, useReplaceWithEditor());
  if (failure) return <LinkFailureView failure={failure} onRetry={retry} onClose={onClose} />;
  return <LoadingPlan title={planName} onClose={onClose} />;
}

/** Where a link leads: the read-only viewer, or through sign-in to the editor. */
export function SharedPlan({ token }: { token: string }): ReactElement {
  const user = useUser();
  const closeScreen = useCloseScreen();
  const replaceWithEditor = useReplaceWithEditor();
  const { linkedPlan, failure, retry } = useLinkedPlan(token);
  const ownSummary = usePlanSummary(linkedPlan?.summary.id ?? '');
  const [isSigningIn, setIsSigningIn] = useState(false);
  useBackHandler(() => setIsSigningIn(false), useIsFocused() && isSigningIn && !user);

  if (!linkedPlan) {
    if (failure) return <LinkFailureView failure={failure} onRetry={retry} onClose={closeScreen} />;
    return <LoadingPlan title="Shared plan" onClose={closeScreen} />;
  }
  const { mode, summary } = linkedPlan;
  if (mode === 'edit' && user)
    return <JoiningPlan token={token} planName={summary.name} onClose={closeScreen} />;
  if (isSigningIn) return <InvitationSignIn planName={summary.name} onBack={() => setIsSigningIn(false)} />;

  return (
    <PlanViewer token={token} linkedPlan={linkedPlan} isStale={failure !== null} onClose={closeScreen}>
      {mode === 'edit' && (
        <ModeCard
          icon="create-outline"
          title="You’re invited to edit"
          message="A free account is all you need."
        >
          <Button label="Join" size="compact" onPress={() => setIsSigningIn(true)} />
        </ModeCard>
      )}
      {ownSummary && (
        <ModeCard
          icon="eye-outline"
          title={ownSummary.sharedBy ? 'You can edit this plan' : 'This is your plan'}
          message="People with this link see it like this."
        >
          <Button label="Edit" size="compact" onPress={() => replaceWithEditor(summary.id)} />
        </ModeCard>
      )}
    </PlanViewer>
  );
}
