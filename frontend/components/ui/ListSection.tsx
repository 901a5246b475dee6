import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { useTheme } from './theme';
import { spacing } from './tokens';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with a separator between each two. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={[styles.separator, { backgroundColor: colors.separator }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer && (
        <AppText variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.lg },
  card: { paddingVertical: spacing.xs },
  separator: { height: StyleSheet.hairlineWidth },
});
