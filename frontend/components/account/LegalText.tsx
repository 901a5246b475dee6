import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, spacing, useTheme } from '@/components/ui';

import type { LegalDocument } from './legalDocuments';

export function LegalText({ content }: { content: LegalDocument }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Card style={[styles.section, { backgroundColor: colors.accentTint }]}>
        <AppText variant="label" color="accentText">
          In short
        </AppText>
        <AppText variant="heading">{content.summary}</AppText>
      </Card>
      <Card style={styles.sections}>
        {content.sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            <AppText color="secondaryText">{text}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  section: { gap: spacing.xs },
});
