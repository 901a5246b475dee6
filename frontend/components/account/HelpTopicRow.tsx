import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconTile, spacing, Touchable } from '@/components/ui';

import type { HelpTopic } from './helpTopics';

export function HelpTopicRow({ topic }: { topic: HelpTopic }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={topic.title}
        aria-expanded={isExpanded}
        pressedScale={0.99}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <IconTile icon={topic.icon} />
        <AppText style={styles.title}>{topic.title}</AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondaryText" />
      </Touchable>
      {isExpanded && (
        <AppText color="secondaryText" style={styles.answer}>
          {topic.answer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, fontWeight: '600' },
  answer: { paddingBottom: spacing.lg },
});
