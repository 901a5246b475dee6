import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { spacing } from './tokens';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Takes the subtitle's line, so that the sheet keeps its height. */
  warning?: string;
  /** A control before the close button. */
  accessory?: ReactNode;
  /** Adds a back button before the title. */
  onBack?: () => void;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  warning,
  accessory,
  onBack,
  onClose,
}: SheetHeaderProps): ReactElement {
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
        {warning && (
          <View role="alert" style={styles.warning}>
            <Icon name="warning" size={14} color="warning" />
            <AppText variant="caption" color="warning" style={styles.titles}>
              {warning}
            </AppText>
          </View>
        )}
        {!warning && subtitle && (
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
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  backButton: { marginLeft: -spacing.xs },
  closeButton: { marginRight: -spacing.xs },
});
