import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, type IconName, IconTile, ListSection, SegmentedControl, spacing } from '@/components/ui';
import { useUnits } from '@/hooks/account';
import { usePreference } from '@/hooks/app/usePreference';
import { useAppDispatch } from '@/store/hooks';
import { unitsChanged } from '@/store/session';

import { OfflineReadinessRow } from './OfflineReadinessRow';

const MIN_CONTROL_WIDTH = 190;

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function PreferencesSection(): ReactElement {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const [theme, setTheme] = usePreference('theme');

  return (
    <ListSection title="Preferences">
      <ChoiceRow icon="glyph-tape" title="Units">
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => dispatch(unitsChanged(value))}
        />
      </ChoiceRow>
      <ChoiceRow icon="contrast-outline" title="Theme">
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={theme} onChange={setTheme} />
      </ChoiceRow>
      <OfflineReadinessRow />
    </ListSection>
  );
}

/** The control moves under the title where the two do not fit side by side. */
function ChoiceRow({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <IconTile icon={icon} />
        <AppText style={styles.title}>{title}</AppText>
      </View>
      <View style={[styles.control, { minWidth: MIN_CONTROL_WIDTH * Math.min(fontScale, 1.3) }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  heading: { minWidth: 112, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { fontWeight: '600' },
  control: { flexGrow: 1 },
});
