import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BarItem, IconButton, Screen, ScreenHeader, spacing } from '@/components/ui';
import { describePrompt, hasPlanColors, listPictures } from '@/domain/rendering';
import { useCloseScreen } from '@/hooks/account';
import { useIsOnline, usePlanDocument } from '@/hooks/sync';
import type { Rendering, RenderThread } from '@/types/rendering';

import { ApplyColorsDialog } from './ApplyColorsDialog';
import { useDeletion } from './useDeletion';
import { usePictureActions } from './usePictureActions';
import { ZoomablePicture } from './ZoomablePicture';

interface PictureViewerProps {
  thread: RenderThread;
  rendering: Rendering;
  onShow: (renderingId: string) => void;
}

export function PictureViewer({ thread, rendering, onShow }: PictureViewerProps): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const planDocument = usePlanDocument(thread.planId);
  const { isBusy, savePicture, sharePicture } = usePictureActions(
    rendering,
    planDocument.name || thread.planName,
  );
  const { deletePicture } = useDeletion();
  const [isComparing, setIsComparing] = useState(false);
  const [isApplyingColors, setIsApplyingColors] = useState(false);
  const pictures = listPictures(thread.renderings);
  const index = pictures.indexOf(rendering);
  const previousId: string | undefined = pictures[index - 1]?.id;
  const nextId: string | undefined = pictures[index + 1]?.id;

  async function deleteShownPicture(): Promise<void> {
    if (!(await deletePicture(rendering.id))) return;
    // The thread goes with its last rendering, and its chat may be the route beneath.
    if (thread.renderings.length === 1) navigation.navigate('Tabs', { screen: 'Gallery' }, { pop: true });
    else closeScreen();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={rendering.title}
          onBack={closeScreen}
          trailing={
            <IconButton
              icon="chatbubble-ellipses-outline"
              label="Open the chat"
              variant="floating"
              onPress={() => navigation.dispatch(StackActions.popTo('RenderThread', { threadId: thread.id }))}
            />
          }
        />
      }
      footer={
        <>
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label="Previous picture"
              isDisabled={!previousId}
              onPress={() => onShow(previousId)}
            />
            <View style={styles.caption}>
              <AppText variant="label" align="center" numberOfLines={2}>
                {describePrompt(rendering, pictures)}
              </AppText>
              <AppText variant="caption" color="secondaryText" align="center">
                Picture {index + 1} of {pictures.length}
              </AppText>
            </View>
            <IconButton
              icon="chevron-forward"
              label="Next picture"
              isDisabled={!nextId}
              onPress={() => onShow(nextId)}
            />
          </View>
          <View role="toolbar" aria-label="Picture" style={styles.toolbar}>
            <BarItem label="Save" icon="download-outline" isDisabled={isBusy} onPress={savePicture} />
            <BarItem label="Share" icon="share-outline" isDisabled={isBusy} onPress={sharePicture} />
            <BarItem
              label="Compare"
              icon="swap-horizontal"
              isSelected={isComparing && Boolean(previousId)}
              isDisabled={!previousId}
              onPress={() => setIsComparing(!isComparing)}
            />
            <BarItem
              label="Colours"
              icon="color-palette-outline"
              isDisabled={planDocument.status !== 'ready' || !hasPlanColors(rendering.colors)}
              onPress={() => setIsApplyingColors(true)}
            />
            <BarItem
              label="Delete"
              icon="trash-outline"
              isDisabled={!isOnline}
              onPress={() => void deleteShownPicture()}
            />
          </View>
        </>
      }
    >
      {isFocused && <StatusBar style="light" />}
      <ZoomablePicture
        renderingId={rendering.id}
        label={`Picture ${index + 1}: ${rendering.title}`}
        comparedId={(isComparing && previousId) || null}
      />
      {isApplyingColors && (
        <ApplyColorsDialog
          rendering={rendering}
          planDocument={planDocument}
          onClose={() => setIsApplyingColors(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1 },
  toolbar: { flexDirection: 'row', marginHorizontal: -spacing.sm, marginTop: spacing.sm },
});
