import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { createWalkView, listViewableRooms, suggestView } from '@/domain/rendering';
import { useServices } from '@/hooks/app/useServices';
import { useRenderRequest } from '@/hooks/rendering';
import type { Plan } from '@/types/plan';
import type { PictureView } from '@/types/rendering';

import { LookStep, type Look } from './LookStep';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { ViewStep } from './ViewStep';

function suggestFirstView(plan: Plan): PictureView | null {
  const [room] = listViewableRooms(plan);
  const walker = room && suggestView(plan, room.id);
  return walker ? createWalkView(walker) : null;
}

interface StudioSetupProps {
  planId: string;
  plan: Plan;
  onBack: () => void;
}

/** The two steps before a thread's first picture. */
export function StudioSetup({ planId, plan, onBack }: StudioSetupProps): ReactElement {
  const navigation = useNavigation();
  const { createUuid } = useServices();
  const [threadId] = useState(() => createUuid());
  const [view, setView] = useState(() => suggestFirstView(plan));
  const [isViewConfirmed, setIsViewConfirmed] = useState(false);
  const [look, setLook] = useState<Look>({ style: null, timeOfDay: null, text: '' });
  const request = useRenderRequest(threadId, planId, plan);
  useDiscardConfirmation(look.text);

  if (!view || !isViewConfirmed) {
    return (
      <ViewStep
        plan={plan}
        initialView={view}
        confirmLabel="Next"
        onConfirm={(confirmedView) => {
          setView(confirmedView);
          setIsViewConfirmed(true);
          request.dismissRefusal();
        }}
        onBack={onBack}
      />
    );
  }

  async function startThread(prompt: string, from: PictureView): Promise<void> {
    // The user may have left while the request was on its way.
    if ((await request.sendPrompt(prompt, from)) && navigation.isFocused())
      navigation.dispatch(StackActions.replace('RenderThread', { threadId }));
  }

  return (
    <LookStep
      look={look}
      isSending={request.isSending}
      refusal={request.refusal}
      onChange={(changedLook) => {
        setLook(changedLook);
        request.dismissRefusal();
      }}
      onGenerate={(prompt) => void startThread(prompt, view)}
      onBack={() => setIsViewConfirmed(false)}
    />
  );
}
