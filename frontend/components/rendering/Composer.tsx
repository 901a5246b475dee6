import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreditNote } from '@/components/jobs';
import { Chip, IconButton, Notice, spacing, useTheme } from '@/components/ui';
import type { RenderRefusal } from '@/hooks/rendering';
import { LIMITS } from '@/types/limits.generated';

import { PromptField } from './PromptField';
import { Suggestions } from './Suggestions';

interface ComposerProps {
  text: string;
  suggestions: readonly string[];
  refusal: RenderRefusal | null;
  hasMovedCamera: boolean;
  /** Typing stays possible while a picture is on its way. */
  isBusy: boolean;
  onChangeText: (text: string) => void;
  onMoveCamera: () => void;
  onResetCamera: () => void;
  onSend: () => void;
}

export function Composer(props: ComposerProps): ReactElement {
  const { text, refusal, hasMovedCamera, isBusy, onChangeText, onSend } = props;
  const { colors } = useTheme();
  const canSend = !isBusy && (text.trim() !== '' || hasMovedCamera);
  const suggestions = refusal?.suggestions ?? (text === '' && !isBusy ? props.suggestions : []);

  return (
    <View style={styles.composer}>
      {refusal && (
        <Notice icon="help-circle-outline" tone="warning" title={refusal.title} message={refusal.message} />
      )}
      {hasMovedCamera && (
        <View style={styles.row}>
          <Chip label="New view" icon="videocam-outline" variant="removable" onPress={props.onResetCamera} />
        </View>
      )}
      {suggestions.length > 0 && <Suggestions suggestions={suggestions} onSelect={onChangeText} />}
      <View style={styles.row}>
        <IconButton
          icon="videocam-outline"
          label="Move the camera"
          onPress={props.onMoveCamera}
          style={{ backgroundColor: colors.card }}
        />
        <PromptField
          label="Reply"
          placeholder="What should change?"
          value={text}
          maxLength={LIMITS.maxPromptLength}
          returnKeyType="done"
          onChangeText={onChangeText}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onAccent"
          isDisabled={!canSend}
          onPress={onSend}
          style={{ backgroundColor: colors.ai }}
        />
      </View>
      <CreditNote />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs + 2 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
