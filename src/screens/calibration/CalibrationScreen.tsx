import { useState } from 'react';
import type { CalibrationResults } from '../../domain/hearing/calibration';
import { useAction } from '../../hooks/useAction';
import { useAppData } from '../../hooks/useAppData';
import { saveCalibration } from '../../state/calibrationActions';
import { CalibrationIntro } from './CalibrationIntro';
import { CalibrationResult } from './CalibrationResult';
import { ChannelCheck } from './ChannelCheck';
import { ThresholdTest } from './ThresholdTest';
import { TooFewHeardView } from './TooFewHeardView';

type Phase =
  | 'intro'
  | 'invalidated'
  | 'channelCheck'
  | 'thresholdTest'
  | 'tooFewHeard'
  | 'result';

export function CalibrationScreen() {
  const isCalibrated = useAppData(data => data.calibrations.length > 0);
  const runSaveCalibration = useAction(saveCalibration);
  const [phase, setPhase] = useState<Phase>(isCalibrated ? 'result' : 'intro');
  const showIntro = () => setPhase('intro');

  function handleComplete(results: CalibrationResults) {
    const result = runSaveCalibration(results);
    if (result.isSaved) {
      setPhase(result.value === 'saved' ? 'result' : result.value);
    }
  }

  switch (phase) {
    case 'intro':
    case 'invalidated':
      return (
        <CalibrationIntro
          isAfterInvalidRun={phase === 'invalidated'}
          onStart={() => setPhase('channelCheck')}
        />
      );
    case 'channelCheck':
      return (
        <ChannelCheck
          onPass={() => setPhase('thresholdTest')}
          onBack={showIntro}
        />
      );
    case 'thresholdTest':
      return (
        <ThresholdTest
          onComplete={handleComplete}
          onInvalidate={() => setPhase('invalidated')}
          onBack={showIntro}
        />
      );
    case 'tooFewHeard':
      return <TooFewHeardView onRestart={showIntro} />;
    case 'result':
      return <CalibrationResult onRestart={showIntro} />;
  }
}
