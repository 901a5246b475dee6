import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { spacing } from './tokens';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** A control before the close button. */
  accessory?: ReactNode;
  /** Adds a back button before the title. */
  onBack?: () => void;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, accessory, onBack, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="Back"
          variant="filled"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
      <IconButton icon="close" label="Close" variant="filled" onPress={onClose} style={styles.closeButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  backButton: { marginLeft: -spacing.xs },
  closeButton: { marginRight: -spacing.xs },
});
