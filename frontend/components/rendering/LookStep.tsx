import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreditButton } from '@/components/jobs';
import {
  AppText,
  Chip,
  ChipRow,
  Notice,
  Screen,
  ScreenHeader,
  spacing,
  type IconName,
} from '@/components/ui';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import type { RenderRefusal } from '@/hooks/rendering';
import { LIMITS } from '@/types/limits.generated';
import type { StyleCard } from '@/types/rendering';

import { PromptField } from './PromptField';
import { StyleGrid } from './StyleGrid';
import { Suggestions } from './Suggestions';

export interface Look {
  style: StyleCard | null;
  timeOfDay: string | null;
  text: string;
}

/** Leaves room in the prompt for the names of a style and a time. */
const MAX_TEXT_LENGTH = LIMITS.maxPromptLength - 50;
/** Each label is a prompt. */
const TIMES: { label: string; icon: IconName }[] = [
  { label: 'Morning', icon: 'cafe-outline' },
  { label: 'Midday', icon: 'sunny-outline' },
  { label: 'Evening', icon: 'partly-sunny-outline' },
  { label: 'Night', icon: 'moon-outline' },
];

interface LookStepProps {
  look: Look;
  isSending: boolean;
  refusal: RenderRefusal | null;
  onChange: (look: Look) => void;
  onGenerate: (prompt: string) => void;
  onBack: () => void;
}

export function LookStep({
  look,
  isSending,
  refusal,
  onChange,
  onGenerate,
  onBack,
}: LookStepProps): ReactElement {
  useBackHandler(onBack, useIsFocused());
  // What is typed comes last, so it wins over a card.
  const prompt = [look.style?.name, look.timeOfDay, look.text.trim()].filter(Boolean).join(', ');
  const setText = (text: string): void => onChange({ ...look, text });

  return (
    <Screen
      header={<ScreenHeader title="Choose the look" onBack={onBack} />}
      footer={
        <View style={styles.section}>
          {refusal && (
            <Notice
              icon="help-circle-outline"
              tone="warning"
              title={refusal.title}
              message={refusal.message}
            />
          )}
          {refusal?.suggestions && <Suggestions suggestions={refusal.suggestions} onSelect={setText} />}
          <CreditButton label="Generate" isLoading={isSending} onPress={() => onGenerate(prompt)} />
        </View>
      }
    >
      <View style={styles.section}>
        <AppText role="heading" variant="heading">
          Describe it
        </AppText>
        <View style={styles.field}>
          <PromptField
            label="Describe the look"
            placeholder="Cosy Scandinavian evening, sage walls, oak floor"
            value={look.text}
            maxLength={MAX_TEXT_LENGTH}
            returnKeyType="done"
            onChangeText={setText}
          />
        </View>
        <ChipRow>
          {TIMES.map(({ label, icon }) => (
            <Chip
              key={label}
              label={label}
              icon={icon}
              variant="card"
              isSelected={label === look.timeOfDay}
              onPress={() => onChange({ ...look, timeOfDay: label === look.timeOfDay ? null : label })}
            />
          ))}
        </ChipRow>
      </View>
      <View style={styles.section}>
        <AppText role="heading" variant="heading">
          Or start from a style
        </AppText>
        <StyleGrid selectedStyle={look.style} onSelect={(style) => onChange({ ...look, style })} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  field: { flexDirection: 'row', minHeight: 68 },
});
