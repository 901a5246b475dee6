import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, SheetHeader, Slider, spacing } from '@/components/ui';
import {
  formatPhoneHeight,
  MAX_PHONE_HEIGHT_CM,
  MIN_PHONE_HEIGHT_CM,
  PHONE_HEIGHT_STEP_CM,
  snapPhoneHeightCm,
} from '@/domain/ar';
import { useUnits } from '@/hooks/account';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { usePreference } from '@/hooks/app/usePreference';

const RANGE_CM = MAX_PHONE_HEIGHT_CM - MIN_PHONE_HEIGHT_CM;

export function PhoneHeightPanel({ onClose }: { onClose: () => void }): ReactElement {
  const units = useUnits();
  const [heightCm, setHeightCm] = usePreference('phoneHeightCm');
  const heightText = formatPhoneHeight(heightCm, units);
  useBackHandler(onClose, true);

  function changeHeight(newHeightCm: number): void {
    const snappedHeightCm = snapPhoneHeightCm(newHeightCm, units);
    if (snappedHeightCm !== heightCm) setHeightCm(snappedHeightCm);
  }

  return (
    <>
      <SheetHeader title="Phone height" onClose={onClose} />
      <AppText variant="caption" color="secondaryText">
        This preview works out sizes from how high you hold your phone, and can’t follow your steps. For an
        exact fit, use “Walk around it”.
      </AppText>
      <View style={styles.row}>
        <View style={styles.slider}>
          <Slider
            label="Phone height"
            ratio={(heightCm - MIN_PHONE_HEIGHT_CM) / RANGE_CM}
            valueText={heightText}
            onChange={(ratio) => changeHeight(MIN_PHONE_HEIGHT_CM + ratio * RANGE_CM)}
            onStep={(direction) => changeHeight(heightCm + direction * PHONE_HEIGHT_STEP_CM[units])}
          />
        </View>
        <AppText aria-hidden variant="heading" align="right" maxFontSizeMultiplier={1.3} style={styles.value}>
          {heightText}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1 },
  value: { width: 84, fontVariant: ['tabular-nums'] },
});
