import { useState } from 'react';
import {
  evaluateAnswers,
  hasTooManyInaudibleAnswers,
  type MatchAnswer,
} from '../../../domain/hearing/guidedMatch';
import { setMatchPitch } from '../../../domain/hearing/pitchMatch';
import type { StackScreenProps } from '../../../navigation/routes';
import { ComparisonStep } from './ComparisonStep';
import { InaudibleAdvice } from './InaudibleAdvice';
import { MatchResult } from './MatchResult';

export function GuidedMatchScreen({
  navigation,
  route,
}: StackScreenProps<'GuidedMatch'>) {
  const [tone, setTone] = useState(route.params.tone);
  const [answers, setAnswers] = useState<MatchAnswer[]>([]);
  const state = evaluateAnswers(answers);

  if (hasTooManyInaudibleAnswers(answers)) {
    return <InaudibleAdvice onRestart={() => setAnswers([])} />;
  }
  if (state.phase === 'done') {
    const { ear, toneType, volume } = tone;
    const { pitches } = route.params;
    return (
      <MatchResult
        match={setMatchPitch(
          { pitches, ear, toneType, volume },
          state.estimate.frequencyHz,
        )}
        estimate={state.estimate}
        hasInaudibleAnswer={answers.includes('inaudible')}
        onRestart={() => setAnswers([])}
      />
    );
  }
  return (
    <ComparisonStep
      // Each comparison starts in silence.
      key={answers.length}
      state={state}
      answerCount={answers.length}
      tone={tone}
      onToneChange={setTone}
      onAnswer={answer => setAnswers([...answers, answer])}
      onBack={
        answers.length > 0
          ? () => setAnswers(answers.slice(0, -1))
          : navigation.goBack
      }
    />
  );
}
