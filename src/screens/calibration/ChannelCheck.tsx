import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { PageTitle } from '../../components/text/PageTitle';
import type { Ear } from '../../domain/schemas/calibration';
import { useBackButton } from '../../hooks/useBackButton';
import { EarCards } from './EarCards';
import { useCalibrationTone } from './useCalibrationTone';

const CHECK_TONE = { freqHz: 1000, levelDb: -20 };

interface ChannelCheckProps {
  onPass(): void;
  onBack(): void;
}

/** Confirms that the headphones are stereo and not swapped between the ears. */
export function ChannelCheck({ onPass, onBack }: ChannelCheckProps) {
  const { t } = useTranslation();
  const [ear, setEar] = useState<Ear>('left');
  const [hint, setHint] = useState<'swapped' | 'mono' | 'otherEar' | null>(
    null,
  );
  useCalibrationTone({ ...CHECK_TONE, ear });
  useBackButton(true, onBack);

  // Someone who is deaf in one ear can pass the check with the other.
  function switchEar() {
    setEar(ear === 'left' ? 'right' : 'left');
    setHint('otherEar');
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('more.Calibration.title')} onBack={onBack} />
      }
      footer={
        <>
          <Button
            variant="secondary"
            label={t('tune.ears.both')}
            onPress={() => setHint('mono')}
          />
          <Button
            variant="text"
            label={t('calibration.channel.neither')}
            onPress={switchEar}
          />
        </>
      }
    >
      <PageTitle
        title={t('calibration.channel.question')}
        subtitle={t('calibration.channel.hint')}
      />
      <PlaybackNotice origin="calibration" />
      {hint && (
        <Notice variant="warning" message={t(`calibration.channel.${hint}`)} />
      )}
      <EarCards
        onSelect={heardEar =>
          heardEar === ear ? onPass() : setHint('swapped')
        }
      />
    </Screen>
  );
}
