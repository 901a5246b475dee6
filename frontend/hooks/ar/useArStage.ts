import { useEffect, useEffectEvent, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { TrackingStatus } from '@/domain/ar';
import { ArStage, type LabelPoints } from '@/services/ar/ArStage';
import type { ProductModel } from '@/services/gl';
import type { ArPiece } from '@/types/ar';

import { usePreference } from '../app/usePreference';
import { useServices } from '../app/useServices';

/** Some devices list their motion sensors and then never deliver a sample. */
const FIRST_SAMPLE_TIMEOUT_MS = 6000;

interface ArStageOptions {
  piece: ArPiece | undefined;
  model: ProductModel | null;
  /** The sensors run only while it is `true`. */
  isActive: boolean;
  onMotionTimeout: () => void;
}

interface ArStageState {
  stage: ArStage;
  status: TrackingStatus;
  /** Changes with every frame, so it bypasses React. */
  labelPoints: SharedValue<LabelPoints>;
}

export function useArStage({ piece, model, isActive, onMotionTimeout }: ArStageOptions): ArStageState {
  const { motion } = useServices();
  const [phoneHeightCm] = usePreference('phoneHeightCm');
  const [status, setStatus] = useState<TrackingStatus>('starting');
  const labelPoints = useSharedValue<LabelPoints>({});
  const reportMotionTimeout = useEffectEvent(onMotionTimeout);
  const [stage] = useState(
    () =>
      new ArStage((report) => {
        setStatus(report.status);
        labelPoints.set(report.labelPoints);
      }),
  );

  useEffect(() => {
    if (!isActive) return;
    const timer = setTimeout(() => reportMotionTimeout(), FIRST_SAMPLE_TIMEOUT_MS);
    const unsubscribe = motion.subscribe((attitude) => {
      clearTimeout(timer);
      stage.updateSession((session) => session.setAttitude(attitude));
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [isActive, motion, stage]);

  useEffect(() => {
    stage.updateSession((session) => session.setPhoneHeight(phoneHeightCm));
  }, [stage, phoneHeightCm]);

  useEffect(() => {
    if (piece) stage.setPiece(piece, model);
  }, [stage, piece, model]);

  return { stage, status, labelPoints };
}
