import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Button, contentColumn, IconButton, Notice, Screen, ScreenHeader, spacing } from '@/components/ui';
import { describePrompt, isRenderingRunning, listPictures } from '@/domain/rendering';
import { useCloseScreen } from '@/hooks/account';
import { useCreditGuard } from '@/hooks/jobs';
import { useRenderRequest } from '@/hooks/rendering';
import { useIsOnline, usePlanDocument } from '@/hooks/sync';
import type { PictureView, Rendering, RenderThread } from '@/types/rendering';

import { ApplyColorsDialog } from './ApplyColorsDialog';
import { Composer } from './Composer';
import { Exchange } from './Exchange';
import { useDeletion } from './useDeletion';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { ViewStep } from './ViewStep';

interface ThreadChatProps {
  thread: RenderThread;
  isReloading: boolean;
  /** Present after a reload has failed. */
  onRetryLoad?: () => void;
}

export function ThreadChat({ thread, isReloading, onRetryLoad }: ThreadChatProps): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isOnline = useIsOnline();
  const runWithCredit = useCreditGuard();
  const { deleteThread } = useDeletion();
  const planDocument = usePlanDocument(thread.planId);
  const request = useRenderRequest(thread.id, thread.planId, planDocument.plan);
  const listRef = useRef<FlatList<Rendering>>(null);
  const [text, setText] = useState('');
  const [movedView, setMovedView] = useState<PictureView | null>(null);
  const [isMovingCamera, setIsMovingCamera] = useState(false);
  const [colorSource, setColorSource] = useState<Rendering | null>(null);
  useDiscardConfirmation(text);

  const { renderings } = thread;
  const pictures = listPictures(renderings);
  const latest = renderings[renderings.length - 1];
  // A reply builds on the last finished picture, so a failed one must not move the camera.
  const view = movedView ?? pictures[pictures.length - 1]?.view ?? latest.requestedView;
  const hasPlan = planDocument.status === 'ready';
  const isRunning = renderings.some(isRenderingRunning);
  const isBusy =
    isRunning || request.isSending || isReloading || !isOnline || !hasPlan || Boolean(onRetryLoad);

  async function sendReply(): Promise<void> {
    if (!(await request.sendPrompt(text, view))) return;
    // The user may have typed on while the request was on its way.
    setText((currentText) => (currentText === text ? '' : currentText));
    setMovedView(null);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function retryLatest(): void {
    runWithCredit(() => void request.sendPrompt(latest.prompt, latest.requestedView));
  }

  if (isMovingCamera && hasPlan) {
    return (
      <ViewStep
        plan={planDocument.plan}
        initialView={view}
        confirmLabel="Use this view"
        onConfirm={(confirmedView) => {
          setMovedView(confirmedView);
          setIsMovingCamera(false);
          request.dismissRefusal();
        }}
        onBack={() => setIsMovingCamera(false)}
      />
    );
  }

  function renderFooter(): ReactElement {
    if (!hasPlan && planDocument.status !== 'loading') {
      const message = 'The plan isn’t available, so this chat can’t go on. Its pictures stay here.';
      return <Notice icon="information-circle-outline" tone="neutral" message={message} />;
    }
    return (
      <>
        {onRetryLoad && isOnline && (
          <Button label="Couldn’t update. Try again" variant="tinted" size="compact" onPress={onRetryLoad} />
        )}
        <Composer
          text={text}
          suggestions={thread.suggestions}
          refusal={request.refusal}
          hasMovedCamera={movedView !== null}
          isBusy={isBusy}
          onChangeText={(changedText) => {
            setText(changedText);
            request.dismissRefusal();
          }}
          onMoveCamera={() => setIsMovingCamera(true)}
          onResetCamera={() => setMovedView(null)}
          onSend={() => runWithCredit(() => void sendReply())}
        />
      </>
    );
  }

  const planName = planDocument.name || thread.planName;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={planName}
          onBack={closeScreen}
          trailing={
            <IconButton
              icon="trash-outline"
              label="Delete this chat"
              variant="floating"
              isDisabled={isRunning || !isOnline}
              onPress={() => void deleteThread(thread.id).then((isDeleted) => isDeleted && closeScreen())}
            />
          }
        />
      }
      footer={renderFooter()}
    >
      <FlatList
        ref={listRef}
        inverted
        data={[...renderings].reverse()}
        keyExtractor={({ id }) => id}
        initialNumToRender={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <Exchange
            rendering={item}
            planName={planName}
            promptText={describePrompt(item, pictures)}
            pictureNumber={pictures.indexOf(item) + 1}
            onOpen={() => navigation.navigate('RenderViewer', { threadId: thread.id, renderingId: item.id })}
            onApplyColors={hasPlan ? () => setColorSource(item) : undefined}
            onRetry={item === latest && !isBusy ? retryLatest : undefined}
          />
        )}
      />
      {colorSource && (
        <ApplyColorsDialog
          rendering={colorSource}
          planDocument={planDocument}
          onClose={() => setColorSource(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its end is the top of the screen.
  list: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
