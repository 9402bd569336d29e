import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Row } from '../../components/layout/Row';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { PlaybackNotice } from '../../components/playback/PlaybackNotice';
import { PlayButton } from '../../components/playback/PlayButton';
import {
  hasAnyPitch,
  hasEarPitch,
  type Pitches,
  type PitchMatch,
} from '../../domain/hearing/pitchMatch';
import type { PlaybackOrigin } from '../../domain/sound/origins';
import { useIsPlaying } from '../../hooks/playback/usePlayback';
import { showToast } from '../../hooks/showToast';
import { useAction } from '../../hooks/useAction';
import { retunePresets, savePitchMatch } from '../../state/matchActions';
import { sizes } from '../../theme/layout';
import { ReplacePitchesDialog } from './ReplacePitchesDialog';

interface MatchControlsProps {
  match: PitchMatch;
  origin: PlaybackOrigin;
  onPlay(): void;
  onStop(): void;
  onSaved(): void;
}

/** Plays and saves a match, with the questions that saving can raise. */
export function MatchControls({
  match,
  origin,
  onPlay,
  onStop,
  onSaved,
}: MatchControlsProps) {
  const { t } = useTranslation();
  const isPlaying = useIsPlaying(origin);
  const runSavePitchMatch = useAction(savePitchMatch);
  const runRetunePresets = useAction(retunePresets);
  const [isReplaceVisible, setIsReplaceVisible] = useState(false);
  const [outdatedPresetCount, setOutdatedPresetCount] = useState(0);

  function finishSave() {
    setOutdatedPresetCount(0);
    showToast(t('tune.saved'));
    onSaved();
  }

  function savePitches(pitches: Pitches) {
    setIsReplaceVisible(false);
    const result = runSavePitchMatch({ ...match, pitches });
    if (!result.isSaved) {
      return;
    }
    if (result.value > 0) {
      setOutdatedPresetCount(result.value);
    } else {
      finishSave();
    }
  }

  function handleSave() {
    const { ear, pitches } = match;
    // A dialog would cover the Stop button.
    onStop();
    if (!hasAnyPitch(pitches)) {
      showToast(t('tune.nothingToSave'), 'error');
    } else if (
      ear === 'both' &&
      pitches.both !== null &&
      hasEarPitch(pitches)
    ) {
      setIsReplaceVisible(true);
    } else {
      savePitches(pitches);
    }
  }

  function handleRetune() {
    if (runRetunePresets().isSaved) {
      finishSave();
    }
  }

  return (
    <>
      <PlaybackNotice origin={origin} />
      <Row>
        <PlayButton
          size={sizes.button}
          playingIcon="stop"
          isPlaying={isPlaying}
          label={t(isPlaying ? 'tune.stopTone' : 'tune.playTone')}
          onPress={isPlaying ? onStop : onPlay}
        />
        <Button
          label={t('tune.save')}
          style={styles.saveButton}
          onPress={handleSave}
        />
      </Row>
      <ReplacePitchesDialog
        isVisible={isReplaceVisible}
        pitches={match.pitches}
        onChoose={savePitches}
        onDismiss={() => setIsReplaceVisible(false)}
      />
      <ConfirmDialog
        isVisible={outdatedPresetCount > 0}
        title={t('tune.retune.title')}
        message={t('tune.retune.message', { count: outdatedPresetCount })}
        confirmLabel={t('tune.retune.confirm')}
        cancelLabel={t('tune.retune.cancel')}
        onConfirm={handleRetune}
        onDismiss={finishSave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
