import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, spacing, StateView } from '@/components/ui';

const MESSAGES = {
  empty: {
    icon: 'cube-outline',
    title: 'Nothing to see yet',
    message: 'Draw a room in 2D and it stands up here, ready to walk through.',
    actionLabel: 'Draw a room',
  },
  emptyForViewer: {
    icon: 'cube-outline',
    title: 'Nothing to see yet',
    message: 'This plan is still empty. Its rooms appear here as they are drawn.',
    actionLabel: 'Show in 2D',
  },
  unavailable: {
    icon: 'eye-off-outline',
    tone: 'warning',
    title: '3D isn’t available',
    message: 'This device couldn’t start its 3D graphics. The plan is safe, and everything works in 2D.',
    actionLabel: 'Back to 2D',
  },
} as const;

interface SceneMessageProps {
  reason: keyof typeof MESSAGES;
  insets: { top: number; bottom: number };
  onShowEditor: () => void;
}

/** What the 3D view shows when it has nothing to draw, or nothing to draw with. */
export function SceneMessage({ reason, insets, onShowEditor }: SceneMessageProps): ReactElement {
  const { actionLabel, ...content } = MESSAGES[reason];
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StateView {...content}>
        <Button label={actionLabel} onPress={onShowEditor} />
      </StateView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.xl } });
