import { useState } from 'react';
import {
  evaluateAnswers,
  type MatchAnswer,
} from '../../../domain/hearing/guidedMatch';
import type { StackScreenProps } from '../../../navigation/routes';
import { ComparisonStep } from './ComparisonStep';
import { MatchResult } from './MatchResult';

export function GuidedMatchScreen({
  navigation,
  route,
}: StackScreenProps<'GuidedMatch'>) {
  const [tone, setTone] = useState(route.params.tone);
  const [answers, setAnswers] = useState<MatchAnswer[]>([]);
  const state = evaluateAnswers(answers);

  if (state.phase === 'done') {
    const matchedTone = { ...tone, frequencyHz: state.estimate.frequencyHz };
    return (
      <MatchResult
        estimate={state.estimate}
        onAccept={() =>
          navigation.popTo('Tabs', { screen: 'Tune', params: { matchedTone } })
        }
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
