import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  IconButton,
  IconTile,
  radii,
  spacing,
  Touchable,
  useTheme,
} from '@/components/ui';
import { describeFailure, hasPlanColors, PICTURE_ASPECT_RATIO } from '@/domain/rendering';
import type { Rendering } from '@/types/rendering';

import { AnswerSummary } from './AnswerSummary';
import { RenderingImage } from './RenderingImage';
import { RunningPicture } from './RunningPicture';
import { usePictureActions } from './usePictureActions';

interface ExchangeProps {
  rendering: Rendering;
  planName: string;
  promptText: string;
  /** Counts the finished pictures from 1. */
  pictureNumber: number;
  onOpen: () => void;
  /** Each is absent while its action is unavailable. */
  onApplyColors?: () => void;
  onRetry?: () => void;
}

/** One message of the user, and the studio's answer. */
export function Exchange(props: ExchangeProps): ReactElement {
  const { rendering, promptText, onRetry } = props;
  const { colors } = useTheme();
  return (
    <View testID="exchange" style={styles.exchange}>
      <View style={[styles.bubble, { backgroundColor: colors.accent }]}>
        <AppText color="onAccent">{promptText}</AppText>
      </View>
      {rendering.status === 'failed' ? (
        <Card role="alert" style={styles.failure}>
          <View style={styles.row}>
            <IconTile icon="alert-circle-outline" tone="danger" />
            <View style={styles.fill}>
              <AppText variant="heading">This picture didn’t work</AppText>
              <AppText variant="caption" color="secondaryText">
                {describeFailure(rendering.errorCode)}
              </AppText>
            </View>
          </View>
          {onRetry && (
            <Button label="Try again for 1 credit" variant="tinted" size="compact" onPress={onRetry} />
          )}
        </Card>
      ) : (
        <Card style={styles.card}>
          {rendering.status === 'done' ? (
            <FinishedPicture {...props} />
          ) : (
            <>
              <RunningPicture jobId={rendering.id} />
              <View style={styles.runningAnswer}>
                <AnswerSummary answer={rendering.answer} />
              </View>
            </>
          )}
        </Card>
      )}
    </View>
  );
}

function FinishedPicture({
  rendering,
  planName,
  pictureNumber,
  onOpen,
  onApplyColors,
}: ExchangeProps): ReactElement {
  const { isBusy, savePicture, sharePicture } = usePictureActions(rendering, planName);
  return (
    <>
      <Touchable aria-label={`Open picture ${pictureNumber}`} pressedScale={1} onPress={onOpen}>
        <RenderingImage renderingId={rendering.id} size="full" style={styles.picture} />
      </Touchable>
      <View style={styles.actions}>
        <AppText variant="label" style={styles.fill}>
          Picture {pictureNumber}
        </AppText>
        {onApplyColors && hasPlanColors(rendering.colors) && (
          <IconButton
            icon="color-palette-outline"
            label="Apply these colours to my plan"
            onPress={onApplyColors}
          />
        )}
        <IconButton
          icon="download-outline"
          label="Save to photos"
          isDisabled={isBusy}
          onPress={savePicture}
        />
        <IconButton icon="share-outline" label="Share" isDisabled={isBusy} onPress={sharePicture} />
      </View>
      <View style={styles.answer}>
        <AnswerSummary answer={rendering.answer} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.sm },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.lg - 4,
    borderBottomRightRadius: 6,
  },
  card: { padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: 2,
  },
  answer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  runningAnswer: { padding: spacing.md },
  failure: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
});
