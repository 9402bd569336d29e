import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Columns } from '../../../components/layout/Columns';
import { Screen } from '../../../components/layout/Screen';
import { StepHeader } from '../../../components/layout/StepHeader';
import { PlaybackNotice } from '../../../components/playback/PlaybackNotice';
import { VolumeSlider } from '../../../components/playback/VolumeSlider';
import { PageTitle } from '../../../components/text/PageTitle';
import {
  COMPARISON_COUNT,
  getTonePair,
  type MatchAnswer,
  type QuestionState,
} from '../../../domain/hearing/guidedMatch';
import type { Tone } from '../../../domain/hearing/tone';
import { usePlayingValue } from '../../../hooks/playback/usePlayback';
import { useScreenSound } from '../../../hooks/playback/useScreenSound';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { ToneCard } from './ToneCard';

interface ComparisonStepProps {
  state: QuestionState;
  answerCount: number;
  /** Gives both sounds everything but their pitch. */
  tone: Tone;
  onToneChange(tone: Tone): void;
  onAnswer(answer: MatchAnswer): void;
  onBack(): void;
}

/** A and B swap pitches at each step, so a habit of choosing one letter cancels out. */
function getCandidates(state: QuestionState, answerCount: number) {
  const { lowerHz, higherHz } = getTonePair(state);
  const lower = { answer: 'lower', frequencyHz: lowerHz } as const;
  const higher = { answer: 'higher', frequencyHz: higherHz } as const;
  const [first, second] =
    answerCount % 2 === 0 ? [lower, higher] : [higher, lower];
  return [
    { ...first, side: 'a' },
    { ...second, side: 'b' },
  ] as const;
}

function getHintKey(state: QuestionState) {
  if (state.phase === 'search') {
    return 'guidedMatch.hint';
  }
  return state.winCount > 0
    ? 'guidedMatch.repeatHint'
    : 'guidedMatch.octaveHint';
}

export function ComparisonStep({
  state,
  answerCount,
  tone,
  onToneChange,
  onAnswer,
  onBack,
}: ComparisonStepProps) {
  const { t } = useTranslation();
  const { playSource, updateSource, stopSound } = useScreenSound('guidedMatch');
  const playingHz = usePlayingValue('guidedMatch', source =>
    source.kind === 'tone' ? source.tone.frequencyHz : null,
  );
  const candidates = getCandidates(state, answerCount);
  useAnnouncement(t('guidedMatch.question'));

  function previewVolume(volume: number) {
    if (playingHz !== null) {
      updateSource({
        kind: 'tone',
        tone: { ...tone, frequencyHz: playingHz, volume },
      });
    }
  }

  return (
    <Screen
      header={
        <StepHeader
          stepIndex={answerCount}
          stepCount={COMPARISON_COUNT}
          label={
            state.phase === 'octaveCheck'
              ? t('guidedMatch.lastCheck')
              : undefined
          }
          onBack={onBack}
        />
      }
      footer={
        <>
          <Columns>
            {candidates.map(({ side, answer }) => (
              <Button
                key={side}
                label={t(`guidedMatch.closer.${side}`)}
                onPress={() => onAnswer(answer)}
              />
            ))}
          </Columns>
          <Button
            variant="text"
            label={t('guidedMatch.inaudible')}
            onPress={() => onAnswer('inaudible')}
          />
        </>
      }
    >
      <PageTitle
        title={t('guidedMatch.question')}
        subtitle={t(getHintKey(state))}
      />
      <PlaybackNotice origin="guidedMatch" />
      {candidates.map(({ side, frequencyHz }) => (
        <ToneCard
          key={side}
          name={t(`guidedMatch.sound.${side}`)}
          frequencyHz={frequencyHz}
          isPlaying={frequencyHz === playingHz}
          onPlay={() =>
            playSource({ kind: 'tone', tone: { ...tone, frequencyHz } })
          }
          onStop={stopSound}
        />
      ))}
      <VolumeSlider
        label={t('tune.loudness')}
        value={tone.volume}
        onChange={previewVolume}
        onCommit={volume => onToneChange({ ...tone, volume })}
      />
    </Screen>
  );
}
