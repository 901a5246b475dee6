import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CreditButton } from '@/components/jobs';
import { AppText, Card, Notice, radii, Screen, spacing, TextField } from '@/components/ui';
import { formatItemSize } from '@/domain/catalog';
import { OBJECT_KIND_HINTS, readObjectWidth } from '@/domain/objects';
import { useUnits } from '@/hooks/account';
import type { ObjectKind } from '@/types/objects';
import type { LocalPhoto } from '@/types/photo';

import { KindPicker } from './KindPicker';

const MAX_PHOTO_HEIGHT = 300;
const MIN_PHOTO_HEIGHT = 96;
/** The part of the window that the header, the controls and the footer need. */
const RESERVED_HEIGHT = 640;

export interface ObjectDraft {
  kind: ObjectKind | null;
  widthText: string;
}

interface ObjectFormProps {
  header: ReactNode;
  photo: LocalPhoto;
  draft: ObjectDraft;
  isSending: boolean;
  errorText: string | null;
  onChange: (draft: ObjectDraft) => void;
  onSubmit: (kind: ObjectKind, widthCm: number | null) => void;
}

/** The last step: what the piece is, how wide it is, and the credit. */
export function ObjectForm({
  header,
  photo,
  draft,
  isSending,
  errorText,
  onChange,
  onSubmit,
}: ObjectFormProps): ReactElement {
  const units = useUnits();
  const spareHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const photoHeight = Math.min(MAX_PHOTO_HEIGHT, Math.max(MIN_PHOTO_HEIGHT, spareHeight));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { kind, widthText } = draft;
  const { widthCm, error: widthError } = readObjectWidth(widthText, units);
  const kindError = kind === null ? 'Choose what kind of piece it is.' : null;
  // In the footer, because the width field can be scrolled out of view.
  const footerError = (hasSubmitted && (kindError ?? (widthError && 'Check the width.'))) || errorText;
  const kindHint = kind && OBJECT_KIND_HINTS[kind];

  function submitDraft(): void {
    setHasSubmitted(true);
    if (kind !== null && !widthError) onSubmit(kind, widthCm);
  }

  const footer = (
    <View style={styles.section}>
      {footerError && <Notice icon="alert-circle" tone="danger" message={footerError} />}
      <CreditButton
        label={isSending ? 'Sending the photo' : 'Make it 3D'}
        isLoading={isSending}
        onPress={submitDraft}
      />
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <Image
        source={{ uri: photo.uri }}
        accessibilityLabel="Your cropped photo"
        style={[
          styles.photo,
          { width: (photoHeight * photo.width) / photo.height, aspectRatio: photo.width / photo.height },
        ]}
      />
      <View style={styles.section}>
        <KindPicker value={kind} onChange={(newKind) => onChange({ ...draft, kind: newKind })} />
        {kindHint && (
          <AppText variant="caption" color="secondaryText" aria-live="polite">
            {kindHint}
          </AppText>
        )}
      </View>
      <Card style={styles.widthCard}>
        <TextField
          label={`Real width in ${units === 'metric' ? 'cm' : 'inches'} (optional)`}
          icon="glyph-tape"
          value={widthText}
          onChangeText={(newText) => onChange({ ...draft, widthText: newText })}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCorrect={false}
          error={(hasSubmitted && widthError) || undefined}
          hint={
            widthCm === null
              ? 'Without one, we use a usual size.'
              : `${formatItemSize(widthCm, units)} wide. Depth and height follow the photo.`
          }
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'center', maxWidth: '100%', borderRadius: radii.md },
  section: { gap: spacing.sm },
  widthCard: { padding: spacing.md },
});
