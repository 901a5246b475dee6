import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CreditButton } from '@/components/jobs';
import { AppText, Notice, Screen, ScreenHeader } from '@/components/ui';
import { createScaleLine, FULL_PHOTO_CORNERS, type ScaleLine } from '@/domain/photo';
import { useBackHandler } from '@/hooks/app/useBackHandler';
import { usePlanImportGuard } from '@/hooks/photo/usePlanImportGuard';
import { usePlanImportStart } from '@/hooks/photo/usePlanImportStart';

import { PhotoCropStep, type CroppedPhoto } from '../PhotoCropStep';
import { PhotoSourceStep } from '../PhotoSourceStep';
import { PhotoStepLayout } from '../PhotoStepLayout';
import { MarkedPhoto } from './MarkedPhoto';
import { MarkWallStep } from './MarkWallStep';
import { PlanImportStatus } from './PlanImportStatus';
import { PlanPhotoIllustration } from './PlanPhotoIllustration';
import { WallLengthStep } from './WallLengthStep';

const STEPS = ['source', 'crop', 'mark', 'length', 'confirm'] as const;
type Step = (typeof STEPS)[number];

const STEP_TITLES: Record<Step, string> = {
  source: 'Photo to plan',
  crop: 'Crop the plan',
  mark: 'Mark one wall',
  length: 'Type its length',
  confirm: 'Check and create',
};
const MAX_ILLUSTRATION_HEIGHT = 260;

interface PhotoToPlanProps {
  /** A job that was started earlier. */
  initialJobId: string | null;
  onOpenPlan: (planId: string) => void;
  onClose: () => void;
}

/** The steps from a photo to a job, and then that job. What was entered stays for another try. */
export function PhotoToPlan({ initialJobId, onOpenPlan, onClose }: PhotoToPlanProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const runImport = usePlanImportGuard();
  const { isSending, errorText, startImport } = usePlanImportStart();
  const [step, setStep] = useState<Step>('source');
  const [croppedPhoto, setCroppedPhoto] = useState<CroppedPhoto | null>(null);
  const [markedLine, setMarkedLine] = useState<ScaleLine | null>(null);
  const [lengthCm, setLengthCm] = useState<number | null>(null);
  const [jobId, setJobId] = useState(initialJobId);

  const stepIndex = STEPS.indexOf(step);
  const canStepBack = stepIndex > 0 && jobId === null && !isSending;
  const goBack = (): void => (canStepBack ? setStep(STEPS[stepIndex - 1]) : onClose());
  useBackHandler(goBack, useIsFocused() && canStepBack);

  function changeCrop(newCroppedPhoto: CroppedPhoto): void {
    setCroppedPhoto(newCroppedPhoto);
    setMarkedLine(null);
  }

  function returnToStep(earlierStep: Step): void {
    setJobId(null);
    setStep(earlierStep);
  }

  const draft = croppedPhoto && {
    ...croppedPhoto,
    line: markedLine ?? createScaleLine(croppedPhoto.corners),
    lengthCm,
  };
  if (jobId !== null)
    return (
      <PlanImportStatus
        jobId={jobId}
        draft={draft}
        onOpenPlan={onOpenPlan}
        onRetry={returnToStep}
        onClose={onClose}
      />
    );

  if (step === 'source' || !draft) {
    return (
      <Screen header={<ScreenHeader title={STEP_TITLES.source} onBack={onClose} />}>
        <PhotoSourceStep
          illustration={
            <PlanPhotoIllustration height={Math.min(MAX_ILLUSTRATION_HEIGHT, (windowHeight - 340) * 0.5)} />
          }
          title="From paper to plan"
          message="Use a brochure, a screenshot or a sketch. Keep it flat, well lit and all in view, and don’t zoom in."
          onPhoto={(photo) => {
            changeCrop({ photo, corners: FULL_PHOTO_CORNERS });
            setLengthCm(null);
            setStep('crop');
          }}
        />
      </Screen>
    );
  }

  const stepCounter = (
    <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
      {stepIndex} of {STEPS.length - 1}
    </AppText>
  );
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={STEP_TITLES[step]} onBack={goBack} trailing={stepCounter} />}
    >
      {step === 'crop' && (
        <PhotoCropStep
          {...draft}
          shape="quadrilateral"
          instruction="Drag the rings to the corners of the page, or just outside the plan. We straighten it for you."
          onChange={changeCrop}
          onContinue={() => setStep('mark')}
        />
      )}
      {step === 'mark' && (
        <MarkWallStep {...draft} onChange={setMarkedLine} onContinue={() => setStep('length')} />
      )}
      {step === 'length' && (
        <WallLengthStep
          {...draft}
          onSubmit={(newLengthCm) => {
            setLengthCm(newLengthCm);
            setStep('confirm');
          }}
        />
      )}
      {step === 'confirm' && lengthCm !== null && (
        <PhotoStepLayout
          instruction="You get walls, doors and windows that you can edit. If we find no plan, you keep the credit."
          stage={<MarkedPhoto {...draft} />}
        >
          {errorText && <Notice icon="alert-circle" tone="danger" message={errorText} />}
          <CreditButton
            label={isSending ? 'Sending the photo' : 'Create plan'}
            isLoading={isSending}
            onPress={() => runImport(() => void startImport({ ...draft, lengthCm }).then(setJobId))}
          />
        </PhotoStepLayout>
      )}
    </Screen>
  );
}
