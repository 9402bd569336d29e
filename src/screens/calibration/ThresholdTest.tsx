import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToneWave } from '../../components/charts/ToneWave';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { StepHeader } from '../../components/layout/StepHeader';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { AppText } from '../../components/text/AppText';
import { PageTitle } from '../../components/text/PageTitle';
import {
  type CalibrationResults,
  type CalibrationTrial,
  evaluateCalibrationAnswer,
  FIRST_TRIAL,
  TEST_POINT_COUNT,
} from '../../domain/hearing/calibration';
import { usePlaybackState } from '../../hooks/playback/usePlayback';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen } from '../../hooks/useBreakpoints';
import { useFormatters } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme/colors';
import { EarCards } from './EarCards';
import { useCalibrationTone } from './useCalibrationTone';

interface ThresholdTestProps {
  onComplete(results: CalibrationResults): void;
  /** Called when the output device or the system volume changes. */
  onInvalidate(): void;
  onBack(): void;
}

export function ThresholdTest({
  onComplete,
  onInvalidate,
  onBack,
}: ThresholdTestProps) {
  const { t } = useTranslation();
  const { formatFrequency, joinDetails } = useFormatters();
  const { audioRoute } = useServices();
  const isShortScreen = useIsShortScreen();
  // An answer to a tone that is not playing would be stored as a threshold.
  const isSilent = usePlaybackState(
    ({ status }) => status === 'paused' || status === 'failed',
  );
  // Every trial after the first, so that Back can undo an answer.
  const [laterTrials, setLaterTrials] = useState<CalibrationTrial[]>([]);
  const [isCancelVisible, setIsCancelVisible] = useState(false);
  const trial = laterTrials.at(-1) ?? FIRST_TRIAL;
  const description = joinDetails([
    t('calibration.trial', { trialNumber: laterTrials.length + 1 }),
    t(`intake.side.${trial.ear}`),
    formatFrequency(trial.freqHz),
  ]);

  useCalibrationTone(trial);
  useAnnouncement(description);
  useEffect(
    () => audioRoute.addDeviceChangeListener(onInvalidate),
    [audioRoute, onInvalidate],
  );
  useEffect(
    () => audioRoute.addSystemVolumeListener(onInvalidate),
    [audioRoute, onInvalidate],
  );

  function handleAnswer(isHeard: boolean) {
    const { results, nextTrial } = evaluateCalibrationAnswer(trial, isHeard);
    if (nextTrial) {
      setLaterTrials([...laterTrials, nextTrial]);
    } else {
      onComplete(results);
    }
  }

  return (
    <Screen
      stepKey={laterTrials.length}
      header={
        <StepHeader
          stepIndex={trial.results.length}
          stepCount={TEST_POINT_COUNT}
          onBack={
            laterTrials.length > 0
              ? () => setLaterTrials(laterTrials.slice(0, -1))
              : onBack
          }
          trailing={
            <IconButton
              icon="close"
              label={t('common.cancel')}
              onPress={() => setIsCancelVisible(true)}
            />
          }
        />
      }
      footer={
        <Columns>
          <Button
            label={t('intake.yes')}
            isDisabled={isSilent}
            onPress={() => handleAnswer(true)}
          />
          <Button
            variant="secondary"
            label={t('intake.no')}
            isDisabled={isSilent}
            onPress={() => handleAnswer(false)}
          />
        </Columns>
      }
    >
      <PageTitle
        title={t('calibration.question')}
        subtitle={t('calibration.hint')}
      />
      <PlaybackNotice origin="calibration" />
      <AppText variant="label" align="center" color={colors.accent}>
        {description}
      </AppText>
      <EarCards activeEar={trial.ear} />
      {!isShortScreen && <ToneWave frequencyHz={trial.freqHz} />}
      <ConfirmDialog
        isDestructive
        isVisible={isCancelVisible}
        title={t('calibration.cancel.title')}
        message={t('calibration.cancel.message')}
        confirmLabel={t('calibration.cancel.confirm')}
        cancelLabel={t('calibration.cancel.keep')}
        onConfirm={onBack}
        onDismiss={() => setIsCancelVisible(false)}
      />
    </Screen>
  );
}
